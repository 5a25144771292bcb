/**
 * Waits until a starting `asthma-diary serve` prints where it listens.
 * @param {import('node:child_process').ChildProcess} server
 * @returns {Promise<string>}
 */
export const addressPrintedBy = (server) =>
  new Promise((resolve, reject) => {
    server.stdout?.on('data', (text) => {
      const [address] = /http:\/\/[\w.]+:\d+/.exec(String(text)) ?? [];
      if (address) resolve(address);
    });
    server.once('exit', (code) => reject(new Error(`The server stopped with code ${code}`)));
  });
