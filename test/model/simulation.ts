import { createHash } from 'node:crypto';

import { openVault } from '../../src/operations/open-vault';
import { updateSettings } from '../../src/operations/update-settings';
import type { Vault } from '../../src/operations/vault';
import { installFaultInjector, type FaultInjector } from '../fault-injector';
import { writeLibraryCopy } from '../library-cache.fake';
import { toUint8Array } from '../node/node-byte-codec';
import { createTestServices, type TestServices } from '../test-services';

import { createModel, type Model } from './model';

/** One phone and its model, for the length of one sequence. */
export interface Simulation {
  services: TestServices;
  vault: Vault;
  injector: FaultInjector;
  model: Model;
}

function computeSha256(data: string | Uint8Array): Uint8Array {
  return toUint8Array(createHash('sha256').update(data).digest());
}

/** Key derivation and image decoding would take most of the time, and random ids would not replay. */
function createFastServices(): TestServices {
  const services = createTestServices({ now: '2027-02-15T08:00+01:00' });
  const { cryptography, files, images } = services;
  let randomCallCount = 0;

  cryptography.deriveKey = async (password) => computeSha256(password);
  cryptography.getRandomBytes = (byteCount) => {
    randomCallCount += 1;
    return computeSha256(String(randomCallCount)).slice(0, byteCount);
  };
  images.renderJpeg = async (sourceUri) => {
    const uri = await writeLibraryCopy(files, 'jpg', await files.readBytes(sourceUri));
    return { uri, width: 1, height: 1 };
  };
  return services;
}

export async function createSimulation(): Promise<Simulation> {
  const services = createFastServices();
  const vault = await openVault(services);
  await updateSettings(vault, { premiumActive: true });
  return {
    services,
    vault,
    injector: installFaultInjector(services),
    model: createModel(),
  };
}
