import { runProgram } from '../runProgram';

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
