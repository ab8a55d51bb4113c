import { once } from 'node:events';
import type { Language } from '@qaris/market';
import type { DescriptionWriter } from '@qaris/server/outside/writer/writer';

export const WRITER_MODES = ['ok', 'fail', 'hang'] as const;

const SENTENCES: Record<Language, string> = {
  ar: 'المعروض كما في الصور والمواصفات. للاستفسار أو لترتيب المعاينة راسلنا في التطبيق.',
  en: 'As shown in the photos and specifications. Message us in the app to ask more or arrange a viewing.',
};

export class FixedWriter implements DescriptionWriter {
  behaviour: { mode: (typeof WRITER_MODES)[number]; text?: string } = { mode: 'ok' };

  async write(_facts: string, language: Language, signal: AbortSignal): Promise<string> {
    const { mode, text = SENTENCES[language] } = this.behaviour;
    if (mode === 'hang') await once(signal, 'abort');
    if (mode !== 'ok') throw new Error(`The writer is set to ${mode}`);
    return text;
  }
}
