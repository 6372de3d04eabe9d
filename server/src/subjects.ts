import { accountsSubject } from './accounts/subject';
import { anglersSubject } from './anglers/subject';
import { billingSubject } from './billing/subject';
import { catalogueSubject } from './catalogue/subject';
import { catchesSubject } from './catches/subject';
import { chatSubject } from './chat/subject';
import { clubsSubject } from './clubs/subject';
import { communityStatisticsSubject } from './communityStatistics/subject';
import { feedbackSubject } from './feedback/subject';
import { forumSubject } from './forum/subject';
import { legalSubject } from './legal/subject';
import { levelsSubject } from './levels/subject';
import { mapSubject } from './map/subject';
import { mediaSubject } from './media/subject';
import { moderationSubject } from './moderation/subject';
import { notificationsSubject } from './notifications/subject';
import { ownDataSubject } from './ownData/subject';
import type { Subject } from './platform/subject';
import { upkeep } from './platform/upkeep';
import { socialSubject } from './social/subject';
import { socketSubject } from './socket/subject';
import { statisticsSubject } from './statistics/subject';
import { watersSubject } from './waters/subject';
import { weatherSubject } from './weather/subject';

const contentSubjects: Subject[] = [
  accountsSubject,
  socketSubject,
  catalogueSubject,
  anglersSubject,
  billingSubject,
  catchesSubject,
  statisticsSubject,
  communityStatisticsSubject,
  watersSubject,
  mapSubject,
  weatherSubject,
  levelsSubject,
  socialSubject,
  notificationsSubject,
  clubsSubject,
  chatSubject,
  forumSubject,
  moderationSubject,
  feedbackSubject,
  legalSubject,
  ownDataSubject,
];

/** In the order in which they start and add their samples to the demo. */
export const subjects: Subject[] = [
  upkeep,
  ...contentSubjects,
  mediaSubject(contentSubjects.flatMap((subject) => subject.photoAccess ?? [])),
];
