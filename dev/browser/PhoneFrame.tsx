import { useEffect, type ReactNode } from 'react';
import { currentLanguage, useDirection } from '@/shared/i18n';

// The transform makes the body the frame for fixed elements too, which keeps modals inside it.
const STYLES = `
  * { scrollbar-width: none }
  @media (min-width: 520px) {
    html { display: grid; place-items: center; overflow: hidden; background: #1e293b }
    body { width: 390px; height: min(844px, 100vh); overflow: hidden; transform: translateZ(0);
      border-radius: 24px; box-shadow: 0 20px 60px #0008 }
  }`;

/** Shows the app at a phone's size in a wide window, and gives the page the app's language. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactNode {
  const direction = useDirection();
  useEffect(() => {
    Object.assign(document.documentElement, { dir: direction, lang: currentLanguage() });
  }, [direction]);
  return (
    <>
      <style>{STYLES}</style>
      {children}
    </>
  );
}
