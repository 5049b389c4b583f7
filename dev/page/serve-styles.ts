import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { fromRoot } from '../../scripts/paths';

const FONTS = fromRoot('node_modules/@expo-google-fonts/montserrat');

/** The style sheets and fonts that the dev page and the card page share. */
export async function serveStyles(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, { root: fromRoot('dev/page/public'), prefix: '/public' });
  await app.register(fastifyStatic, { root: FONTS, prefix: '/fonts', decorateReply: false });
}
