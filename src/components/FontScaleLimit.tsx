import { createContext, type ReactNode } from 'react';
import { maxFontScales } from '../theme/typography';

export const MaxFontScaleContext = createContext<number>(maxFontScales.content);

interface FontScaleLimitProps {
  children: ReactNode;
}

/** Limits the text size in a bar that does not scroll, so that it leaves room for the content. */
export default function FontScaleLimit({
  children,
}: FontScaleLimitProps): ReactNode {
  return (
    <MaxFontScaleContext value={maxFontScales.bar}>
      {children}
    </MaxFontScaleContext>
  );
}
