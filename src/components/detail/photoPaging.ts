/** The carousel's default snap mode, `page`, undoes even a long drag that ends without velocity. */
export const PHOTO_PAGING_PROPS = {
  loop: false,
  overscrollEnabled: false,
  snapMode: 'nearest',
  snapMomentum: 0.15,
} as const;
