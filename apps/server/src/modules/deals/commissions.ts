import type { Commission, Page, PageQuery } from '@qaris/contract';
import { commissionOn, type Money } from '@qaris/market';
import type { Clock } from '../../core/clock';
import type { Database, Db, Tx } from '../../core/db/database';
import { found, Refusal } from '../../core/refusal';
import type { Catalogue } from '../listings/catalogue';
import type { Notifications } from '../notifications/service';
import type { Reconciler } from './reconciler';
import * as repository from './repository';
import { findSession } from './sessions-repository';

type Debtor = Parameters<typeof repository.findUnpaid>[1];

export class Commissions {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notifications: Notifications,
    private readonly catalogue: Catalogue,
    private readonly reconciler: Reconciler,
  ) {}

  /** Returns the commission's id. */
  async charge(tx: Tx, sellerId: string, listingId: string, dealAmountSar: Money): Promise<string> {
    const { id } = await repository.insertCommission(tx, {
      listingId,
      sellerId,
      dealAmountSar,
      amountSar: commissionOn(dealAmountSar),
      createdAt: this.clock.now(),
    });
    await this.notifications.tell(tx, [sellerId], { type: 'commission_due', refId: id, listingId });
    return id;
  }

  async correct(sellerId: string, commissionId: string, dealAmountSar: Money): Promise<Commission> {
    checkCorrectable(found(await repository.findCommission(this.db, sellerId, commissionId)));
    const live = await findSession(this.db, { commissionId, isLive: true });
    if (live) await this.reconciler.cancel(live);

    await this.db.transact(async (tx) => {
      const commission = await repository.lockCommission(tx, commissionId);
      checkCorrectable(commission);
      // The old amount could still be paid.
      if (await findSession(tx, { commissionId, isLive: true }))
        throw new Refusal('payment_under_way');
      await repository.updateCommission(tx, commissionId, {
        dealAmountSar,
        amountSar: commissionOn(dealAmountSar),
        status: 'due',
        failure: null,
      });
      await repository.logCorrection(tx, {
        commissionId,
        oldDealAmountSar: commission.dealAmountSar,
        newDealAmountSar: dealAmountSar,
        createdAt: this.clock.now(),
      });
    });
    return this.get(sellerId, commissionId);
  }

  async get(sellerId: string, id: string): Promise<Commission> {
    return (
      await this.withListings(sellerId, [
        found(await repository.findCommission(this.db, sellerId, id)),
      ])
    )[0]!;
  }

  async check(sellerId: string, id: string): Promise<Commission> {
    found(await repository.findCommission(this.db, sellerId, id));
    await this.reconciler.checkCommission(id);
    return this.get(sellerId, id);
  }

  async list(sellerId: string, paging: PageQuery): Promise<Page<Commission>> {
    const { items, nextCursor } = await repository.findCommissions(this.db, sellerId, paging);
    return { items: await this.withListings(sellerId, items), nextCursor };
  }

  async unpaidIds(db: Db, on: Debtor): Promise<string[]> {
    return (await repository.findUnpaid(db, on)).map(({ id }) => id);
  }

  reassign(tx: Tx, ids: string[], sellerId: string): Promise<void> {
    return repository.adoptOwnerless(tx, ids, sellerId);
  }

  async checkNothingOwed(db: Db, on: Debtor): Promise<void> {
    if ((await this.unpaidIds(db, on)).length > 0) throw new Refusal('commission_unpaid');
  }

  private async withListings(
    sellerId: string,
    rows: repository.CommissionRow[],
  ): Promise<Commission[]> {
    const cards = await this.catalogue.cardsById(
      sellerId,
      rows.map(({ listingId }) => listingId),
    );
    return rows.map((row) => ({ ...row, sellerId, listing: cards.get(row.listingId) ?? null }));
  }
}

function checkCorrectable({ status }: repository.CommissionRow): void {
  if (status === 'paid') throw new Refusal('already_paid');
  if (status === 'pending') throw new Refusal('payment_under_way');
}
