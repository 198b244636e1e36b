import { MINUTE_MS } from '@flight-school/domain/time';
import type { Metar } from '@flight-school/domain/weather';
import { LRUCache } from 'lru-cache';
import { readMetar } from './readMetar';

const TIMEOUT_MS = 5000;
const MAX_REPLY_BYTES = 512 * 1024;
const REMEMBERED_STATIONS = 5000;

type WeatherSource = (
  station: string,
  now: number,
) => Promise<Metar | undefined>;

async function download(url: string): Promise<string> {
  const reply = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!reply.ok) {
    await reply.body?.cancel();
    throw new Error(`The source answered ${reply.status}`);
  }
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of reply.body ?? []) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) {
      throw new Error(`The reply is over ${MAX_REPLY_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** Asks at most once a minute for each station, whether or not that succeeds. */
export function sourceAt(
  urlTemplate: string,
  onFault: (error: Error, station: string) => void,
): WeatherSource {
  const asked = new LRUCache<
    string,
    { at: number; answer: ReturnType<WeatherSource> }
  >({ max: REMEMBERED_STATIONS });

  return (station, now) => {
    const last = asked.get(station);
    if (last && Math.abs(now - last.at) < MINUTE_MS) {
      return last.answer;
    }
    const answer = download(urlTemplate.replaceAll('{station}', station))
      .then(reply => readMetar(reply, station, now))
      .catch(error => {
        onFault(error, station);
        return undefined;
      });
    asked.set(station, { at: now, answer });
    return answer;
  };
}
