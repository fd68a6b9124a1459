import { networkInterfaces } from 'node:os';

/** Containers, virtual machines and VPNs, which a phone on the Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|utun|tun|tailscale|wg)/i;

/** This computer on the local network. Expo's own setting overrides a wrong choice. */
export function addressForPhones(): string {
  const local = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? local?.address ?? '127.0.0.1';
}
