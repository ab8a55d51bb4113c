import type { Database } from '../../core/db/database';
import type { Mail } from '../../outside/mail/mail';

const WORDS = {
  ar: {
    subject: 'قارس: إعلان أُخفي وينتظر المراجعة',
    opening: 'أُخفي هذا الإعلان تلقائيًا بعد ثلاثة بلاغات:',
  },
  en: {
    subject: 'Qaris: a hidden listing awaits review',
    opening: 'This listing was hidden automatically after three reports:',
  },
};

export class ModeratorAlerts {
  constructor(
    private readonly db: Database,
    private readonly mail: Mail,
    private readonly publicUrl: string,
  ) {}

  async send(caseId: string, moderatorId: string): Promise<void> {
    const due = await this.db
      .selectFrom(['cases', 'users'])
      .select(['label', 'email', 'language'])
      .where((eb) =>
        eb.and({ 'cases.id': caseId, 'cases.status': 'open', 'users.id': moderatorId }),
      )
      .executeTakeFirst();
    if (!due?.email) return;

    const { subject, opening } = WORDS[due.language];
    // The user's words go in the plain-text body, and never in a header.
    await this.mail.send({
      to: due.email,
      subject,
      text: [opening, due.label, `${this.publicUrl}/console/?case=${caseId}`].join('\n\n'),
    });
  }
}
