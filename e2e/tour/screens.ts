/** Who opens a screen: a guest, or one of the demo's sample accounts. */
export type Visitor = 'guest' | 'newcomer' | 'angler' | 'pro' | 'moderator';

export interface TourScreen {
  name: string;
  /** `:water` and the like stand for the ids of samples. */
  link: string;
  visitor: Visitor;
}

const links: Record<Visitor, Record<string, string>> = {
  guest: {
    start: '/',
    'sign-in': '/sign-in',
    register: '/register',
    'forgot-password': '/forgot-password',
    'reset-password': '/reset-password#sample',
    federated: '/federated',
    'not-found': '/nowhere',
    legal: '/legal/imprint',
    'feed-guest': '/feed',
    'logbook-guest': '/logbook',
    'settings-guest': '/settings',
    'water-guest': '/water/:water',
    'club-guest': '/club/:club',
  },
  newcomer: {
    'feed-newcomer': '/feed',
    'feed-club-newcomer': '/feed?segment=club',
    'logbook-statistics-locked': '/logbook?segment=statistics',
  },
  angler: {
    feed: '/feed',
    'feed-club': '/feed?segment=club',
    'feed-forum': '/feed?segment=forum',
    'waters-map': '/waters',
    'waters-search': '/waters?segment=search',
    'waters-saved': '/waters?segment=saved',
    'weather-locked': '/weather',
    logbook: '/logbook',
    'logbook-statistics': '/logbook?segment=statistics',
    'statistics-catches': '/statistics/catches?species=pike',
    'statistics-year': '/statistics/year',
    'catch-new': '/catch/new',
    'catch-own': '/catch/:ownCatch',
    'catch-edit': '/catch/:ownCatch/edit',
    'catch-other': '/catch/:otherCatch',
    water: '/water/:water',
    'water-catches': '/water/:water?tab=catches',
    'water-statistics': '/water/:water?tab=statistics',
    'water-reviews': '/water/:water?tab=reviews',
    'water-levels-locked': '/water/:water?tab=levels',
    species: '/species/pike',
    anglers: '/anglers',
    angler: '/angler/:angler',
    'profile-edit': '/profile/edit',
    clubs: '/clubs',
    'club-chat': '/club/:club',
    'club-new': '/club/new',
    'forum-category': '/forum/predators',
    'forum-thread': '/forum/thread/:thread',
    'forum-new': '/forum/new',
    notifications: '/notifications',
    'pro-offer': '/pro',
    settings: '/settings',
    'settings-blocked': '/settings/blocked',
    'settings-data': '/settings/data',
    'settings-delete-account': '/settings/delete-account',
    'settings-feedback': '/settings/feedback',
    'settings-notifications': '/settings/notifications',
    'settings-password': '/settings/password',
  },
  pro: {
    weather: '/weather',
    'weather-water': '/weather/:water',
    'weather-add': '/weather/add',
    'water-levels': '/water/:water?tab=levels',
    'water-weather': '/water/:water?tab=weather',
    'pro-active': '/pro',
  },
  moderator: {
    'moderation-open': '/moderation',
    'moderation-actioned': '/moderation?segment=actioned',
    'moderation-bans': '/moderation?segment=bans',
    'moderation-feedback': '/moderation?segment=feedback',
  },
};

/** Every screen, segment and tab. A test fails for a route under mobile/app that is missing here. */
export const screens: TourScreen[] = Object.entries(links).flatMap(([visitor, named]) =>
  Object.entries(named).map(([name, link]) => ({ name, link, visitor: visitor as Visitor })),
);
