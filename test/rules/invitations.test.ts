import {
  INVITATION_ALPHABET,
  invitationMessage,
  LANGUAGES,
  readInvitationCode,
} from '@hoopbell/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const half = fc.string({
  unit: fc.constantFrom(...INVITATION_ALPHABET),
  minLength: 5,
  maxLength: 5,
});

test('a code reads the same however it is typed or pasted', () => {
  fc.assert(
    fc.property(half, half, (first, second) => {
      const code = `${first}-${second}`;
      const url = `https://hoops-seoul.example/app/invitation#code=${code}`;
      const invitation = {
        id: '',
        phone: '',
        branchId: '',
        familyId: null,
        access: null,
        duty: 'coach',
        branchName: 'Songdo',
        expiresAt: '2027-02-04T06:48:00Z',
        code,
        url,
      } as const;
      for (const typed of [
        first + second,
        ` ${first} ${second}\u200b\n`.toLowerCase(),
        code.replaceAll('0', 'o').replaceAll('1', 'l').replace('-', '–'),
        code.replace(/./g, each =>
          String.fromCharCode(each.charCodeAt(0) + 0xfee0),
        ),
        url,
        ...LANGUAGES.map(language => invitationMessage(invitation, language)),
      ])
        expect(readInvitationCode(typed)).toBe(code);
    }),
    { seed: 20270121 },
  );
});

test.each(['', '7KQ2M', '7KQ2M-XW94D1', '7KQ2M-XW94U', 'ㅁㄴㅇㄹㅎ-12345'])(
  '%j is no code',
  typed => {
    expect(readInvitationCode(typed)).toBeUndefined();
  },
);
