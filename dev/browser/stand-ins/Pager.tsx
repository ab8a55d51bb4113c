import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';
import type { PagerProps } from '@/shared/device';

const TRACK: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  overflowX: 'auto',
  scrollSnapType: 'x mandatory',
};
const PAGE: CSSProperties = { position: 'relative', flex: '0 0 100%', scrollSnapAlign: 'start' };

export function Pager({ page, direction, onPageChange, children }: PagerProps): ReactNode {
  const track = useRef<HTMLDivElement>(null);
  useEffect(() => {
    track.current?.scrollTo({
      left: page * track.current.clientWidth * (direction === 'rtl' ? -1 : 1),
    });
  }, [page, direction]);

  return (
    <div
      ref={track}
      dir={direction}
      tabIndex={0}
      style={TRACK}
      onScrollEnd={({ currentTarget: { scrollLeft, clientWidth } }) =>
        onPageChange(Math.round(Math.abs(scrollLeft) / clientWidth) || 0)
      }
    >
      {children.map((child) => (
        <div key={child.key} style={PAGE}>
          {child}
        </div>
      ))}
    </div>
  );
}
