const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');

const serveHandler = require('serve-handler');

const PREVIEW_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

/** Serves the output of `npm run export:preview` on a free loopback port: `{ url, close }`. */
async function startPreviewServer() {
  const server = http.createServer((request, response) =>
    serveHandler(request, response, { public: PREVIEW_DIRECTORY }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}/`, close: () => server.close() };
}

module.exports = { startPreviewServer };
