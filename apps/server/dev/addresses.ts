import { networkInterfaces, type NetworkInterfaceInfo } from 'node:os';

const EVERY_INTERFACE = ['0.0.0.0', '::'];
const NO_HARDWARE = '00:00:00:00:00:00';

type Interface = Pick<NetworkInterfaceInfo, 'address' | 'family' | 'internal' | 'mac'>;

export function isOpenToNetwork({ HOST = '' }: NodeJS.ProcessEnv): boolean {
  return EVERY_INTERFACE.includes(HOST);
}

/** The address by which phones, the preview and the links in mail reach the development server. */
export function findPublicUrl(
  environment: NodeJS.ProcessEnv,
  interfaces: Interface[] = Object.values(networkInterfaces()).flatMap((found) => found ?? []),
): string {
  if (environment.PUBLIC_URL) return new URL(environment.PUBLIC_URL).origin;

  const host = isOpenToNetwork(environment) ? addressOnNetwork(interfaces) : environment.HOST;
  return `http://${host}:${environment.PORT}`;
}

function addressOnNetwork(interfaces: Interface[]): string {
  const outward = interfaces.filter(({ family, internal }) => family === 'IPv4' && !internal);

  // A VPN has no hardware, and a computer takes the first address of its containers' networks.
  const real = outward.find(({ mac, address }) => mac !== NO_HARDWARE && !address.endsWith('.1'));
  return (real ?? outward[0])?.address ?? 'localhost';
}
