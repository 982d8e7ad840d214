import { z } from 'zod';
import { TOOLS, type Tool } from '../access';
import type { Endpoints } from '../endpoint';
import { byId, id, nothing, title } from '../fields';
import { department } from './auth';

/** Returns `enabledTools` with `tool` added or removed, in the order of TOOLS. */
export function toggleTool(enabledTools: readonly Tool[], tool: Tool, enabled: boolean): Tool[] {
  return TOOLS.filter((name) => (name === tool ? enabled : enabledTools.includes(name)));
}

export const servicesApi = {
  setTool: {
    method: 'PUT',
    path: '/services/:serviceId/tools/:tool',
    summary: 'Switch a tool on or off. A tool that is off keeps its data',
    who: ['admin'],
    topics: ['members'],
    input: z.object({ serviceId: id, tool: z.enum(TOOLS), enabled: z.boolean() }),
    reply: nothing,
  },
  createDepartment: {
    method: 'POST',
    path: '/departments',
    summary: 'Create a department',
    who: ['admin'],
    topics: ['members'],
    input: z.object({ id, serviceId: id, name: title }),
    reply: department,
    refusals: ['ALREADY_CREATED'],
  },
  renameDepartment: {
    method: 'PATCH',
    path: '/departments/:id',
    summary: 'Rename a department',
    who: ['admin'],
    topics: ['members'],
    input: z.object({ id, name: title }),
    reply: department,
  },
  removeDepartment: {
    method: 'DELETE',
    path: '/departments/:id',
    summary: 'Delete a department, moving its people, tasks, shifts and handover notes to the whole service',
    who: ['admin'],
    topics: ['members', 'tasks', 'shifts', 'handover'],
    input: byId,
    reply: nothing,
  },
} as const satisfies Endpoints;
