import * as fc from 'fast-check';

import { isNtpPoolServer, parseServerAddress, serverSchema } from './ServerAddress';

describe('parseServerAddress', () => {
  it.each([
    ['surrounding whitespace', ' \ttime-a.example\u00a0\r\n'],
    ['capitals', 'Time-A.EXAMPLE'],
    ['the ntp scheme', 'NTP://time-a.example'],
    ['a trailing dot', 'time-a.example.'],
    ['a trailing slash', 'ntp://time-a.example./'],
    ['the default port', 'time-a.example.:123/'],
    ['quotation marks', '“time-a.example”'],
    ['invisible characters', '\ufeff\u202atime-a.\u200bexam\u00adple\u202c'],
    ['full-width characters', 'ｔｉｍｅ－ａ．ｅｘａｍｐｌｅ：１２３'],
    ['an ideographic full stop', 'time-a。example'],
    ['a non-breaking hyphen', 'time\u2011a.example'],
  ])('accepts a host name with %s', (_description, input) => {
    expect(parseServerAddress(input)).toEqual({
      isValid: true,
      address: { host: 'time-a.example', port: 123 },
    });
  });

  it.each([
    ['router', 'router', 123],
    ['0.time.example:1123', '0.time.example', 1123],
    ['xn--zeit-7qa.example', 'xn--zeit-7qa.example', 123],
    ['192.0.2.1', '192.0.2.1', 123],
    ['192.0.2.1.:65535', '192.0.2.1', 65535],
    ['[192.0.2.1]', '192.0.2.1', 123],
    ['2001:0DB8:0:0:0:0:0:1', '2001:db8::1', 123],
    ['2001:db8::1:123', '2001:db8::1:123', 123],
    ['ntp://[2001:db8::1]:1123/', '2001:db8::1', 1123],
    ['[::1]', '::1', 123],
    ['fe80::1%wlan0', 'fe80::1%wlan0', 123],
    ['::ffff:192.0.2.1', '192.0.2.1', 123],
  ])('reads %s as host %s, port %d', (input, host, port) => {
    expect(parseServerAddress(input)).toEqual({ isValid: true, address: { host, port } });
  });

  describe.each([
    ['Enter a host name or IP address.', ['', ' \u200b ', 'ntp://', ':123', '[]', '.']],
    ['Remove “https://” from the start.', ['https://time.example/', 'https://']],
    ['Enter one server, without spaces.', ['time. example', 'pool time.example iburst', 'a\nb']],
    ['Remove “/” and what follows it.', ['time.example/en', '192.0.2.0/24']],
    ['Remove “?” and what follows it.', ['time.example?lang=en']],
    ['Put both brackets around the address, as in [2001:db8::1]:123.', ['[::1', '[::1]123']],
    ['The port must be a number from 1 to 65535.', ['a:', 'a:0', 'a:65536', 'a:1e2', '[::1]:ntp']],
    ['An IPv4 address has four numbers, as in 192.168.1.10.', ['1.2.3', '1.2.3.4.5', '123']],
    ['Each number in an IPv4 address is from 0 to 255.', ['999.1.1.1', '1.1.1.256']],
    ['Remove the leading zeros from the IPv4 address.', ['192.168.001.010', '::ffff:01.2.3.4']],
    ['This is not a complete IPv6 address, such as 2001:db8::1.', ['2001:db8:1', '1::2::3', '::g']],
    ['Use only one colon, before the port.', ['time.example::123', '192.0.2.1:123:123']],
    ['This is not the address of a single server.', ['0.0.0.0', '::', '224.0.1.1', 'ff02::101']],
    ['Use only the letters a–z. Enter an international name in its xn-- form.', ['zeït.example']],
    ['A host name cannot contain “@”.', ['user@time.example']],
    ['A host name cannot contain “,”.', ['192,168,1,1']],
    ['A host name cannot contain “$”.', ['$(reboot)']],
    ['Remove the extra dot.', ['time..example', '.time.example', 'time.example..']],
    ['No part of a host name can start or end with a hyphen.', ['-time.example', 'time-.example']],
    ['The last part of a host name cannot be a number.', ['0x7f.1', '0x7f000001', '192.168.l.1']],
  ])('says "%s"', (message, inputs) => {
    it.each(inputs)('for %j', (input) => {
      expect(parseServerAddress(input)).toEqual({ isValid: false, message });
    });
  });

  it('limits a label to 63 characters', () => {
    expect(parseServerAddress('a'.repeat(63)).isValid).toBe(true);
    expect(parseServerAddress('a'.repeat(64))).toMatchObject({
      message: 'Each part of a host name has at most 63 characters.',
    });
  });

  it('limits a host name to 253 characters', () => {
    expect(parseServerAddress(`${'a.'.repeat(126)}a`).isValid).toBe(true);
    expect(parseServerAddress(`${'a.'.repeat(126)}aa`)).toMatchObject({
      message: 'A host name has at most 253 characters.',
    });
  });
});

describe('serverSchema', () => {
  it.each([
    [' NTP://Time.Example:123/ ', 'time.example'],
    ['[2001:DB8:0::1]:1123', '[2001:db8::1]:1123'],
  ])('stores %j as %s', (input, expected) => {
    expect(serverSchema.parse(input)).toBe(expected);
  });

  it('never throws, and leaves its own output unchanged', () => {
    const fragment = fc.oneof(
      { weight: 9, arbitrary: fc.constantFrom(...'01af.:[]/%-x', '::', 'ffff:', '1.2.3.4') },
      { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 1 }) },
    );
    const property = fc.property(fc.string({ unit: fragment, maxLength: 7 }), (input) => {
      const result = serverSchema.safeParse(input);
      return !result.success || serverSchema.parse(result.data) === result.data;
    });

    fc.assert(property, { seed: 1, numRuns: 10_000 });
  });
});

describe('isNtpPoolServer', () => {
  it.each([
    ['pool.ntp.org', true],
    ['2.europe.pool.ntp.org:1123', true],
    ['notpool.ntp.org', false],
    ['pool.ntp.org.example', false],
  ])('classifies %s as %s', (server, expected) => {
    expect(isNtpPoolServer(server)).toBe(expected);
  });
});
