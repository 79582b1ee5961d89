import type { LocationIssue } from '@/types/location';
import type { LocationPermission } from '@/types/permissions';

const ISSUE_TEXTS: Record<LocationIssue['kind'], Omit<LocationIssue, 'kind'>> = {
  undetermined: {
    title: 'Location isn’t on yet',
    message: 'Allow location so your contacts can see where you are. Alerts work without it.',
  },
  denied: {
    title: 'Location is off for Bydusk',
    message: 'Your contacts will see your start point but no position. Alerts work without it.',
  },
  serviceDisabled: {
    title: 'Location is off on this phone',
    message: 'Turn it on so your contacts can see where you are. Alerts work without it.',
  },
  approximate: {
    title: 'Your location is only approximate',
    message: 'It can be far from where you are. Turn on precise location in Settings.',
  },
  noFix: {
    title: 'Can’t find your position',
    message: 'We’ll keep trying. A clear view of the sky helps.',
  },
};

function getIssueKind(
  permission: LocationPermission,
  hasNoFix: boolean,
): LocationIssue['kind'] | null {
  // iOS also reports `denied` while location services are disabled, so this check is first.
  if (!permission.isServiceEnabled) return 'serviceDisabled';
  if (permission.status !== 'granted') return permission.status;
  if (!permission.isPrecise) return 'approximate';
  return hasNoFix ? 'noFix' : null;
}

export function getLocationIssue(
  permission: LocationPermission,
  hasNoFix: boolean,
): LocationIssue | null {
  const kind = getIssueKind(permission, hasNoFix);
  return kind && { kind, ...ISSUE_TEXTS[kind] };
}
