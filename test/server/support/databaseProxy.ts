import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { Client } from 'pg'

/** Stands between a server and PostgreSQL on loopback, so that a test can take PostgreSQL away. */
export async function startDatabaseProxy (databaseUrl) {
  const { host, port, user, password, database } = new Client(databaseUrl)
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port }
  const signIn = [user, password ?? ''].map(encodeURIComponent).join(':')
  const sockets = new Set()
  let state = 'up'

  const proxy = createServer(caller => {
    if (state === 'down') return caller.destroy()
    const pair = state === 'up' ? [caller, connect(target)] : [caller]
    for (const socket of pair) {
      sockets.add(socket)
      socket.on('error', () => {}).on('close', () => pair.forEach(end => end.destroy()))
    }
    if (state === 'up') caller.pipe(pair[1]).pipe(caller)
  }).listen(0, '127.0.0.1')
  await once(proxy, 'listening')

  function goDown () {
    state = 'down'
    sockets.forEach(socket => socket.destroy())
  }

  return {
    url: `postgresql://${signIn}@127.0.0.1:${proxy.address().port}/${database}`,
    /** As when PostgreSQL stops. */
    goDown,
    /** As when the network loses every packet. The connections of that time never speak again. */
    goSilent () {
      state = 'silent'
      sockets.forEach(socket => socket.unpipe())
    },
    comeBack () {
      state = 'up'
    },
    close () {
      goDown()
      proxy.close()
    },
  }
}
