import { ApiError } from '../platform/errors';

export function notAMember(): ApiError {
  return new ApiError(403, 'not_a_member', {
    en: 'Only members of this club can use its chat.',
    de: 'Nur Mitglieder dieses Vereins können seinen Chat nutzen.',
  });
}
