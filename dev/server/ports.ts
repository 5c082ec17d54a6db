import { once } from 'node:events'
import { type AddressInfo, createServer } from 'node:net'

/** Resolves to the port if nothing listens on it. For port 0, that is any free one. */
export async function probePort (host: string, port: number): Promise<number> {
  const server = createServer().listen(port, host)
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error
    throw new Error(`Port ${port} is in use. Stop what runs there, or set PORT to another.`)
  })
  const address = server.address() as AddressInfo
  await once(server.close(), 'close')
  return address.port
}
