import {createInterface} from 'node:readline';

/** Reads one JSON request from each line of standard input, and writes each response as a line of JSON. */
export function serveJsonLines<Request>(
  getResponse: (request: Request) => unknown,
): void {
  createInterface({input: process.stdin}).on('line', line => {
    if (line.trim() !== '') {
      console.log(JSON.stringify(getResponse(JSON.parse(line))));
    }
  });
}
