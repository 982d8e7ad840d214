// A worker thread's entry. It is JavaScript because Node loads it without the server's TypeScript loader.
import convert from 'heic-convert';
import { readFile } from 'node:fs/promises';
import { parentPort, workerData } from 'node:worker_threads';

parentPort.postMessage(await convert({ buffer: await readFile(workerData.localPath), format: 'JPEG' }));
