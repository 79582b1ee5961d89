import { router } from 'expo-router';

export function openStatus(statusToken: string): void {
  router.navigate(`/watched-trips/${statusToken}`);
}

export function openInvite(inviteToken: string): void {
  router.navigate(`/invites/${inviteToken}`);
}
