import { berlinZone, minuteMs } from '@petri/contract/berlinTime';
import type { Route } from '@petri/contract/route';
import type { FastifyRequest } from 'fastify';
import { findViewer, isBanned, isPro, type Viewer } from '../../accounts/sessions';
import type { AppContext } from '../context';
import { ApiError, forbidden } from '../errors';
import { spend, type RateLimit } from '../rateLimit';

const writesPerUser: RateLimit = { name: 'writes', max: 1200, windowMs: minuteMs };

function unauthenticated(): ApiError {
  return new ApiError(401, 'unauthenticated', { en: 'Please sign in.', de: 'Bitte melde dich an.' });
}

export function assertNotBanned(viewer: Viewer, now: Date): void {
  if (!isBanned(viewer, now)) return;
  const until = (locale: string): string | undefined =>
    viewer.bannedUntil?.toLocaleString(locale, {
      timeZone: berlinZone,
      dateStyle: 'medium',
      timeStyle: 'short',
    });
  const reason = (label: string): string => (viewer.banReason ? ` ${label}: ${viewer.banReason}` : '');
  throw new ApiError(403, 'banned', {
    en: `You are banned until ${until('en-GB')} and can only read.${reason('Reason')}`,
    de: `Du bist bis ${until('de-DE')} gesperrt und kannst nur lesen.${reason('Grund')}`,
  });
}

/** The one place that decides who may call a route. Nothing here is cached. */
export async function admit(
  context: AppContext,
  route: Route,
  request: FastifyRequest,
): Promise<Viewer | null> {
  const isWrite = route.method !== 'GET';
  const header = request.headers.authorization;
  // Signing in must work while a stale token is still attached.
  if (route.access === 'public' && (isWrite || !header)) return null;

  const token = /^Bearer (\S+)$/i.exec(header ?? '')?.[1];
  const viewer = token && (await findViewer(context, token));
  if (!viewer) throw unauthenticated();

  if (route.access === 'moderator' && viewer.role !== 'moderator') throw forbidden();
  if (route.access === 'pro' && !isPro(viewer, context.now())) {
    throw new ApiError(403, 'pro_required', {
      en: 'This needs Petri Pro.',
      de: 'Dafür brauchst du Petri Pro.',
    });
  }
  if (isWrite) {
    if (!route.allowBanned) assertNotBanned(viewer, context.now());
    await spend(context, writesPerUser, viewer.id);
  }
  return viewer;
}
