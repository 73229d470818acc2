import { eq } from 'drizzle-orm';

import type { DeviceInfo } from '@/platform/device-link';
import type { Database } from '@/storage/database';
import { type Device, devices } from '@/storage/schema/devices';

export function listDevices(database: Database): Promise<Device[]> {
  return database.select().from(devices).orderBy(devices.model, devices.id).all();
}

export async function getDevice(database: Database, deviceId: string): Promise<Device | null> {
  return (await database.select().from(devices).where(eq(devices.id, deviceId)).get()) ?? null;
}

/** Inserts the device or updates the row with its serial, keeping its pairing status. */
export async function saveDeviceInfo(
  database: Database,
  { serial, address, ...details }: DeviceInfo,
): Promise<void> {
  const fields = { ...details, ip: address };
  await database
    .insert(devices)
    .values({ id: serial, ...fields })
    .onConflictDoUpdate({ target: devices.id, set: fields });
}

export async function updateDevice(
  database: Database,
  deviceId: string,
  changes: Partial<Pick<Device, 'paired' | 'lastSyncAt'>>,
): Promise<void> {
  await database.update(devices).set(changes).where(eq(devices.id, deviceId));
}
