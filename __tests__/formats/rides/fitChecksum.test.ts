import fc from 'fast-check';
import {FitEncoder} from 'fit-file-parser';
import {endsInChecksum} from '../../../src/formats/rides/fitChecksum';

const ending = (bytes, sum) =>
  Uint8Array.of(...bytes, sum % 256, Math.floor(sum / 256));

test("takes the library's checksum, and no other, at any length", () => {
  fc.assert(
    fc.property(fc.uint8Array({maxLength: 300, size: 'max'}), bytes => {
      const sum = FitEncoder.calculateCRC(bytes);
      expect(endsInChecksum(ending(bytes, sum))).toBe(true);
      expect(endsInChecksum(ending(bytes, sum + 1))).toBe(false);
    }),
    {seed: 7},
  );
});
