import { execFile } from 'node:child_process';

const MAX_OUTPUT_BYTES = 256 * 1024 * 1024;

/** Runs `program` with `input` on stdin and resolves with its stdout. Rejects with its stderr. */
export function runProgram(program: string, args: readonly string[], input = ''): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const options = { encoding: 'buffer', maxBuffer: MAX_OUTPUT_BYTES } as const;
    const child = execFile(program, args, options, (error, stdout, stderr) => {
      if (!error) {
        resolve(stdout);
      } else if (error.code === 'ENOENT') {
        reject(new Error(`${program} is not on PATH; see "Prerequisites" in docs/speech.md`));
      } else {
        reject(new Error(`${program} exited with ${error.code}: ${stderr.toString().trim()}`));
      }
    });
    // A program that exits early closes its stdin. The exit callback reports that failure.
    child.stdin?.on('error', () => child.stdin?.destroy()).end(input);
  });
}
