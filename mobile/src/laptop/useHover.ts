import { useState } from 'react';

/** Whether the mouse is over the Touch that is given `watch`. */
export function useHover() {
  const [hovered, setHovered] = useState(false);
  return {
    hovered,
    watch: {
      onHoverIn: () => setHovered(true),
      onHoverOut: () => setHovered(false),
    },
  };
}
