import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { accountFormSchema } from '../../domain/district/forms';
import { createRequiredTextSchema, TEXT_LIMITS } from '../../domain/fields';
import { Database } from '../../functions/src/core/database';
import { createDistrict } from '../../functions/src/district/createDistrict';

const USAGE = `Usage: npm run district -- create <options>

Creates a district and its first administrator, with Application Default Credentials.

  --project <id>             the Firebase project
  --name <name>              the district's name
  --admin-email <email>      the administrator's Google or Microsoft address
  --admin-name <name>        the administrator's name
  --microsoft-tenant <guid>  the district's Microsoft Entra tenant ID (optional)`;

const OPTIONS = {
  project: { type: 'string', default: '' },
  name: { type: 'string', default: '' },
  'admin-email': { type: 'string', default: '' },
  'admin-name': { type: 'string', default: '' },
  'microsoft-tenant': { type: 'string' },
  help: { type: 'boolean' },
} as const;

const optionsSchema = z.object({
  project: z.string().min(1, 'Project ID is required.'),
  name: createRequiredTextSchema('District name', TEXT_LIMITS.districtName),
  'admin-email': accountFormSchema.shape.email,
  'admin-name': accountFormSchema.shape.display_name,
  // Sign-in compares it with the token's `tid` claim, which is lower case.
  'microsoft-tenant': z.guid('Tenant ID must be a GUID.').toLowerCase().optional(),
});

function validateOptions(values: unknown): z.infer<typeof optionsSchema> {
  const result = optionsSchema.safeParse(values);
  if (result.success) return result.data;
  const messages = result.error.issues.map(({ path, message }) => `--${path.join()}: ${message}`);
  throw new Error(`${messages.join('\n')}\n\n${USAGE}`);
}

export async function runCreateCommand(args: string[]): Promise<void> {
  const { values } = parseArgs({ args, options: OPTIONS });
  if (values.help) return console.log(USAGE);
  const options = validateOptions(values);

  const app = initializeApp({ projectId: options.project });
  try {
    const district = await createDistrict(
      new Database(getFirestore(app)),
      { name: options.name, microsoft_tenant_id: options['microsoft-tenant'] ?? null },
      { email: options['admin-email'], display_name: options['admin-name'] },
    );
    console.log(`Created ${district.name} (${district.id}) in ${options.project}.`);
    console.log(`${options['admin-email']} can now sign in as its administrator.`);
  } finally {
    await deleteApp(app);
  }
}
