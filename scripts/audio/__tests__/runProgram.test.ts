import { setImmediate } from 'node:timers/promises';

import { runConcurrently, runProgram } from '../runProgram';

describe('runProgram', () => {
  test('passes the input to stdin and resolves with stdout', async () => {
    const args = ['-e', 'process.stdin.pipe(process.stdout)'];

    expect((await runProgram(process.execPath, args, 'a 100')).toString()).toBe('a 100');
  });

  test('rejects with stderr when the program fails', async () => {
    const args = ['-e', 'console.error("unknown diphone"); process.exitCode = 3'];

    await expect(runProgram(process.execPath, args)).rejects.toThrow('with 3: unknown diphone');
  });

  test('points to the prerequisites when the program is not installed', async () => {
    await expect(runProgram('tslili-missing-program', [])).rejects.toThrow('docs/speech.md');
  });
});

describe('runConcurrently', () => {
  test('processes each item once', async () => {
    const processedItems: number[] = [];

    await runConcurrently([1, 2, 3, 4, 5], 2, async (item) => {
      processedItems.push(await setImmediate(item));
    });

    expect(processedItems).toEqual([1, 2, 3, 4, 5]);
  });

  test('keeps at most maxConcurrency calls pending', async () => {
    let pendingCount = 0;
    let maxPendingCount = 0;

    await runConcurrently([1, 2, 3, 4, 5, 6, 7], 3, async () => {
      pendingCount += 1;
      maxPendingCount = Math.max(maxPendingCount, pendingCount);
      await setImmediate();
      pendingCount -= 1;
    });

    expect(maxPendingCount).toBe(3);
  });
});
