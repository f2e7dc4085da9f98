import {z} from 'zod';
import {createTextSchema, idSchema} from '../../http/schemas.ts';
import {isSupportedPublicKey} from './signatures.ts';

export const biometricKeySchema = z
  .object({id: idSchema, createdAt: z.date()})
  .meta({id: 'BiometricKey'});

export const newBiometricKeySchema = z
  .object({
    id: idSchema.optional(),
    publicKey: createTextSchema(2000)
      .refine(isSupportedPublicKey, 'Expected an RSA public key of at least 2048 bits')
      .meta({description: 'Base64 DER SubjectPublicKeyInfo of an RSA key of at least 2048 bits'}),
  })
  .meta({id: 'NewBiometricKey'});

export const challengeRequestSchema = z
  .object({keyId: idSchema})
  .meta({id: 'BiometricChallengeRequest'});

export const challengeSchema = z.object({challenge: z.string()}).meta({id: 'BiometricChallenge'});

export const biometricCredentialsSchema = z
  .object({
    keyId: idSchema,
    challenge: createTextSchema(100),
    signature: createTextSchema(2000).meta({
      description: 'Base64 RSASSA-PKCS1-v1_5 SHA-256 signature of the challenge text',
    }),
  })
  .meta({id: 'BiometricCredentials'});

export type BiometricKey = z.output<typeof biometricKeySchema>;
export type NewBiometricKey = z.output<typeof newBiometricKeySchema>;
export type BiometricCredentials = z.output<typeof biometricCredentialsSchema>;
