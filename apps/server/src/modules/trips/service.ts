import type { OwnTrip, Trip, TripInput } from '@qaris/contract';
import { riyadhDay } from '@qaris/market';
import { sql } from 'kysely';
import type { Clock } from '../../core/clock';
import type { Database } from '../../core/db/database';
import { found, invalid, Refusal } from '../../core/refusal';
import type { Users } from '../users/service';
import { fitsSeenBy } from './fits';

const MOST_UPCOMING = 20;

/** A driver's empty returns. One is over once its day has passed, with no timer needed. */
export class Trips {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: Users,
  ) {}

  post(driverId: string, input: TripInput): Promise<Trip> {
    return this.db.transact(async (tx) => {
      if (input.day < this.today()) throw invalid({ day: 'in_the_past' });
      await this.users.takeTurn(tx, driverId);
      const trip = await tx
        .insertInto('trips')
        .values({ ...input, driverId })
        .onConflict((conflict) =>
          conflict.columns(['driverId', 'day', 'originCity', 'destination']).doUpdateSet(input),
        )
        .returningAll()
        .executeTakeFirstOrThrow();
      const upcoming = await tx
        .selectFrom('trips')
        .select('id')
        .where('driverId', '=', driverId)
        .where('day', '>=', this.today())
        .execute();
      if (upcoming.length > MOST_UPCOMING) throw new Refusal('list_full');
      return trip;
    });
  }

  upcoming(driverId: string): Promise<OwnTrip[]> {
    return this.db
      .selectFrom('trips')
      .selectAll()
      .select(
        sql<number>`(select count(*)::int from ${fitsSeenBy(driverId, this.clock.now())} where trip_id = trips.id)`.as(
          'loadCount',
        ),
      )
      .where('driverId', '=', driverId)
      .where('day', '>=', this.today())
      .orderBy('day')
      .execute();
  }

  async remove(driverId: string, id: string): Promise<void> {
    found(
      await this.db
        .deleteFrom('trips')
        .where((eb) => eb.and({ id, driverId }))
        .returning('id')
        .executeTakeFirst(),
    );
  }

  async forgetPast(): Promise<void> {
    await this.db.deleteFrom('trips').where('day', '<', this.today()).execute();
  }

  private today(): string {
    return riyadhDay(this.clock.now());
  }
}
