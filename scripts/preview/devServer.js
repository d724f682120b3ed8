const { spawn } = require("node:child_process");
const { once } = require("node:events");
const net = require("node:net");
const path = require("node:path");

async function findFreePort() {
  const server = net.createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  server.close();
  await once(server, "close");
  return port;
}

/** Runs `npm run dev` on a free port. Resolves to `{ url, stop }` once it prints its URL. */
async function startDevServer() {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn("npm", ["run", "dev", "--", "--port", String(port)], {
    cwd: path.resolve(__dirname, "../.."),
    // CI turns off file watching, whose refresh indicator would show in screenshots.
    env: { ...process.env, CI: "1" },
    // Its own process group lets `stop` end Metro together with npm.
    detached: true,
    stdio: ["ignore", "pipe", "inherit"],
  });

  function stop() {
    if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid);
  }

  process.once("SIGINT", () => {
    stop();
    process.exit(130);
  });
  await new Promise((resolve, reject) => {
    child.stdout.on("data", (chunk) => chunk.includes(url) && resolve());
    child.once("exit", (code) => reject(new Error(`npm run dev exited with code ${code}`)));
  });
  return { url, stop };
}

module.exports = { startDevServer };
