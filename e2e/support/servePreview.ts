import { createServer } from "node:http";

import serveHandler from "serve-handler";

// Serves the exported dev entry on loopback. Usage: servePreview.ts <port>
createServer((request, response) => serveHandler(request, response, { public: "dev/dist" })).listen(
  Number(process.argv[2]),
  "127.0.0.1",
);
