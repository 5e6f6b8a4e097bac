import { countItemsOfPerson } from '../../db/itemRepository';
import { sumAmountsOfPerson } from '../../db/itemSummaryQueries';
import { getPerson } from '../../db/personRepository';
import type { PersonOverview } from '../../domain/person';
import type { Dependencies } from '../../types/dependencies';

export function getPersonOverview(
  { database }: Dependencies,
  personId: string,
): Promise<PersonOverview> {
  return database.runRead(async executor => ({
    ...(await getPerson(executor, personId)),
    ...(await countItemsOfPerson(executor, personId)),
    totals: {
      lent: await sumAmountsOfPerson(executor, personId, 'lent'),
      borrowed: await sumAmountsOfPerson(executor, personId, 'borrowed'),
    },
  }));
}
