import { readFile } from 'node:fs/promises';
import { Hono } from 'hono';
import { z } from 'zod/v3';
import { getClient } from '../backend/domain/client-case';
import type { BackendEnv } from '../backend/http/context';
import { parseInput } from '../backend/http/input';
import { TEST_LOGINS } from '../backend/test-logins';
import { renderPage, TAB_NAMES } from './page';

const deskQuerySchema = z.object({
  client: z.string().default(TEST_LOGINS.busy.clientId),
  tab: z.enum(TAB_NAMES).default('mail'),
});

export const deskRoutes = new Hono<BackendEnv>();

deskRoutes.get('/', (context) => {
  const { state } = context.var;
  const query = parseInput(deskQuerySchema, context.req.query());
  return context.html(renderPage(state, getClient(state, query.client), query.tab));
});

deskRoutes.get('/styles.css', async (context) => {
  const styles = await readFile(require.resolve('./styles.css'), 'utf8');
  return context.body(styles, 200, { 'Content-Type': 'text/css' });
});

deskRoutes.get('/submit-forms.js', async (context) => {
  const script = await readFile(require.resolve('./submit-forms.js'), 'utf8');
  return context.body(script, 200, { 'Content-Type': 'text/javascript' });
});
