import startSqlite from '@sqlite.org/sqlite-wasm';

const sqlite = await startSqlite();
const pool = await sqlite.installOpfsSAHPoolVfs({
  name: 'opsqlite-opfs-sahpool',
});
await pool.addCapacity(1);
pool.pauseVfs();
postMessage('added');
