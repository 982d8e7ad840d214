import { GROUP_TOOLS, ROLES, type GroupKind } from '@dagsro/contract';
import type { Caller, Standing } from '../../caller';
import { takeTurn } from '../../database/work';
import { admitTo } from '../../middleware/access';
import { Group } from '../../models';
import { found } from '../../refusal';

/** Refuses the caller unless the tool for `kind` is enabled in the service. */
export function requireGroupTool(
  caller: Caller,
  { serviceId, kind }: { serviceId: string; kind: GroupKind },
): Standing {
  return admitTo({ who: ROLES, tool: GROUP_TOOLS[kind] }, caller, serviceId);
}

/** Loads a group that the caller can read and whose tool is enabled. */
export async function loadGroup(caller: Caller, groupId: string): Promise<Group> {
  const group = found(await Group.findByPk(groupId));
  requireGroupTool(caller, group);
  return group;
}

/**
 * As `loadGroup`, and serializes the group's writes until the commit. Sequence numbers therefore become
 * visible in order, and no message is sent with an outdated member list.
 */
export async function lockGroup(caller: Caller, groupId: string): Promise<Group> {
  await takeTurn(`group:${groupId}`);
  return loadGroup(caller, groupId);
}
