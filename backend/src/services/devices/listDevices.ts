import type { PairedDevice } from '@dagsro/contract';
import { isoText, jsonRows } from '../../database/preparedRead';
import { asSystem, now, select } from '../../database/work';
import { found } from '../../refusal';

interface DeviceList {
  citizenName: string;
  hasPassword: boolean;
  assignedStaffIds: string[];
  items: PairedDevice[];
}

/** Runs as the system, so the caller must be staff of `serviceId`. Throws NOT_FOUND for a non-citizen. */
export async function listDevices(serviceId: string, citizenId: string): Promise<DeviceList> {
  const [deviceList] = await asSystem(() =>
    select<DeviceList>(
      `SELECT (SELECT display_name FROM users WHERE id = $citizenId) AS "citizenName",
         EXISTS (SELECT FROM accounts WHERE user_id = $citizenId) AS "hasPassword",
         ARRAY(SELECT staff_id::text FROM staff_assignments
               WHERE service_id = $serviceId AND citizen_id = $citizenId) AS "assignedStaffIds",
         to_json(${jsonRows(`
           SELECT id, device_name AS "deviceName", ${isoText('scope.created_at')} AS "pairedAt",
             (SELECT display_name FROM users WHERE id = paired_by) AS "pairedByName"
           FROM sign_ins JOIN sign_in_scopes scope ON sign_in_id = id
           WHERE user_id = $citizenId AND service_id = $serviceId
           ORDER BY scope.created_at DESC, id`)}) AS items
       FROM app.memberships_at($now)
       WHERE service_id = $serviceId AND user_id = $citizenId AND role = 'citizen'`,
      { serviceId, citizenId, now: now() },
    ),
  );
  return found(deviceList);
}
