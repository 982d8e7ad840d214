// The words that migrations write row rules in. Released migrations use them, so add to them but change none.

import type { Tool } from '@dagsro/contract';

export const ME = '(SELECT app.me())';
export const NOW = '(SELECT app.now())';

/** `member` is citizen or staff, and `anyone` adds relatives. */
type Standing = 'citizen' | 'staff' | 'relative' | 'admin' | 'member' | 'anyone';

/** The caller has this standing in the row's service. The sub-select is worked out once, not for each row. */
export const is = (standing: Standing, column = 'service_id') =>
  `${column} = ANY ((SELECT app.services('${standing}'))::uuid[])`;

/** `tool` is switched on in the row's service. */
export const isToolEnabled = (tool: Tool) => `app.is_tool_enabled(service_id, '${tool}')`;

/** A person in the row's own service. A plain foreign key would accept another service's hidden row. */
export const memberKey = (column: string) =>
  `FOREIGN KEY (service_id, ${column}) REFERENCES memberships (service_id, user_id)`;

/** On the trigger `events`, refuses a row whose `column` names a member who has left or is leaving concurrently. */
export const requireCurrentMember = (table: string, column: string, events = 'INSERT') => `
  CREATE TRIGGER require_current_member BEFORE ${events} ON ${table}
    FOR EACH ROW EXECUTE FUNCTION app.require_current_member('${column}')`;

/** Deleting a department moves its rows to the whole service. */
export const DEPARTMENT_KEY = `FOREIGN KEY (service_id, department_id) REFERENCES departments (service_id, id)
  ON DELETE SET NULL (department_id)`;

interface Rules {
  read?: string;
  /** Stands for each of the three below that is not given. */
  write?: string;
  insert?: string;
  update?: string;
  remove?: string;
}

/** Turns row rules on. What has no rule is refused to everyone but the system. */
export function rowRules(table: string, rules: Rules = {}): string {
  const { read, write, insert = write, update = write, remove = write } = rules;
  return [
    `ALTER TABLE ${table} ENABLE ROW LEVEL SECURITY`,
    read && `CREATE POLICY reads ON ${table} FOR SELECT USING (${read})`,
    insert && `CREATE POLICY inserts ON ${table} FOR INSERT WITH CHECK (${insert})`,
    update && `CREATE POLICY updates ON ${table} FOR UPDATE USING (${update})`,
    remove && `CREATE POLICY deletes ON ${table} FOR DELETE USING (${remove})`,
  ]
    .filter(Boolean)
    .join(';\n');
}

/**
 * Says where a table's rows name uploaded files: a column, or a JSON path that starts with one. From then on
 * only a file that the writer can read is accepted, whoever reads the row can read the file while the row meets
 * `readCondition`, and a file that no row holds any more is removed.
 */
export function holdsFiles(table: string, fileFields: string[], readCondition: string): string {
  const columns = [...new Set(fileFields.map((field) => field.replace(/\W.*/, '')))].join(', ');
  const paths = fileFields.map((field) => `'$.${field}'`).join(', ');
  return `
    CREATE TRIGGER check_files BEFORE INSERT OR UPDATE OF ${columns} ON ${table}
      FOR EACH ROW EXECUTE FUNCTION app.check_files(${paths});
    CREATE TRIGGER attach_files AFTER INSERT OR UPDATE OR DELETE ON ${table}
      FOR EACH ROW EXECUTE FUNCTION app.attach_files(${paths});
    CREATE POLICY through_${table} ON attachments FOR SELECT
      USING (holder = '${table}' AND (SELECT ${readCondition} FROM ${table} WHERE id = attachments.holder_id))`;
}
