import type { SendTransfer } from '@asthma-diary/client/files/fileServer';
import type { Checksum } from '@asthma-diary/client/files/prepareFile';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

export const checksum: Checksum = async (bytes) =>
  Array.from(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

/** Unlike `fetch`, XMLHttpRequest tells an upload's progress, on phones and in browsers. */
export const sendTransfer: SendTransfer = ({ url, headers, body, signal, onProgress }) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.responseType = 'arraybuffer';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (typeof body === 'string' ? request : request.upload).onprogress = ({ loaded }) => onProgress(loaded);
    request.onload = () => resolve({ status: request.status, bytes: new Uint8Array(request.response) });
    request.onerror = request.onabort = request.ontimeout = reject;
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
