import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';

import { useSignInBanner, useStorageBanner } from '../../appBanners';

export function Warnings(): ReactNode {
  return [useStorageBanner(), useSignInBanner()].map(
    (banner) => banner && <Banner key={banner.text} {...banner} />,
  );
}
