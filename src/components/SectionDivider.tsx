import type { ReactElement } from 'react';

import { Divider } from './Divider';
import { SectionBand } from './SectionBand';

/** Separates the SectionBand rows of a virtualized list without interrupting their colored edge. */
export function SectionDivider(): ReactElement {
  return (
    <SectionBand>
      <Divider />
    </SectionBand>
  );
}
