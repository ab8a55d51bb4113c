import { readFile, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { startProgram } from './programs';

/** nginx with the very block that the deployment page gives, less its TLS. */
export async function startNginx(folder, port, serverPorts) {
  const documented = (await readFile('docs/deployment.md', 'utf8')).match(/```nginx\n(.*?)```/s)[1];
  const ports = [...serverPorts];
  const local = documented
    .replace(/10\.0\.0\.\d+:3000/g, () => `127.0.0.1:${ports.shift()}`)
    .replace('443 ssl', `127.0.0.1:${port}`)
    .replace(/ssl_.*/g, '');
  const tempPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path ${folder}/${kind};`,
  );
  await writeFile(
    `${folder}/nginx.conf`,
    `daemon off; user ${userInfo().username}; pid ${folder}/nginx.pid; events {} http { access_log off; ${tempPaths.join(' ')}\n${local}}`,
  );
  await startProgram('nginx', ['-e', 'stderr', '-c', `${folder}/nginx.conf`], { port });
}
