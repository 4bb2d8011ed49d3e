import { z } from 'zod';

const PORTS_MESSAGE = 'Use a range of UDP ports such as 40000-40999.';

export default {
  FORWARDER_ANNOUNCED_IP: z
    .ipv4('Use the IPv4 address at which phones reach this machine.')
    .optional(),
  FORWARDER_PORTS: z
    .string()
    .regex(/^\d+\s*[-–:]\s*\d+$/, PORTS_MESSAGE)
    .transform((range) => range.match(/\d+/g).map(Number))
    .refine(([first, last]) => first >= 1024 && first < last && last <= 65_535, PORTS_MESSAGE)
    .optional(),
};
