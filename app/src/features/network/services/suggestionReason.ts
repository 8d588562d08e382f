import { disciplineLabel, type Suggestion } from '@creative-network/contract';
import { plural } from '@/shared/services';

/** Why someone is suggested, if there is more to it than being recent. */
export function suggestionReason({ mutualCount, sharedDisciplines }: Suggestion): string | null {
  if (mutualCount > 0) return plural(mutualCount, 'mutual connection');
  return sharedDisciplines.length > 0 ? `Also in ${sharedDisciplines.map(disciplineLabel).join(', ')}` : null;
}
