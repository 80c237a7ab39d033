import { getServerBinary } from './testServer';

/** Builds the server once for all workers. A run of selected Jest files builds it only on demand. */
export default async function setUpTestRun({ testPathPattern }) {
  if (!testPathPattern) process.env.SERVER_BINARY = await getServerBinary();
}
