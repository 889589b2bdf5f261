import { execFile, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

// Runs the real command, with no settings but the ones given. `clean()` ends and removes all that was made.
const createLab = () => {
  const root = mkdtempSync(join(tmpdir(), 'household-server-'));
  const servers = [];

  const command = (env, ...args) =>
    new Promise((resolve) => {
      execFile(process.execPath, [CLI, ...args], { cwd: root, env }, (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, stderr, stdout }),
      );
    });

  const serve = async (env) => {
    const output = new EventEmitter();
    let child;
    let closed;

    const printed = async (pattern) => {
      while (!pattern.test(server.log)) {
        if (child.exitCode !== null) throw new Error(`The server stopped: ${server.log}`);
        await once(output, 'change');
      }

      return pattern.exec(server.log)[1];
    };

    const server = {
      start: async () => {
        child = spawn(process.execPath, [CLI], { cwd: root, env: { PORT: '0', ...env } });
        closed = once(child, 'close').finally(() => output.emit('change'));
        Object.assign(server, { log: '', pid: child.pid });

        for (const stream of [child.stdout, child.stderr]) {
          stream.on('data', (text) => {
            server.log += text;
            output.emit('change');
          });
        }
        server.url = await printed(/Listening on (\S+)\n/);
      },
      codeFor: (email) => printed(new RegExp(`code for ${email}: (\\d{6})`)),
      // Gives the exit code.
      stop: async (signal = 'SIGTERM') => {
        child.kill(signal);

        return (await closed)[0];
      },
    };

    servers.push(server);
    await server.start();

    return server;
  };

  const clean = async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    rmSync(root, { force: true, recursive: true });
  };

  return { clean, command, path: (...parts) => join(root, ...parts), serve };
};

const inLab = (job) => {
  const lab = createLab();

  return job(lab).finally(lab.clean);
};

export { inLab };
