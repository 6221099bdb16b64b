import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { timeAgo } from './timeAgo.ts';

const REFRESH_MS = 30_000;

/** Words a past moment as "2 min ago", and renders again as time passes. */
export function useTimeAgo(): (moment: string | number) => string {
  const { t } = useTranslation();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), REFRESH_MS);
    return () => clearInterval(timer);
  }, []);

  return (moment) => timeAgo(t, nowMs - new Date(moment).getTime());
}
