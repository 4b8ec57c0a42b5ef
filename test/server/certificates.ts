import { generateKeyPairSync, X509Certificate } from 'node:crypto'

import { KJUR } from 'jsrsasign'

const ASN1_NULL_HEX = '0500'
const PEM_ENCODINGS = { publicKeyEncoding: { type: 'spki', format: 'pem' }, privateKeyEncoding: { type: 'pkcs8', format: 'pem' } }

/** A certificate valid from 2020 to 2040, signed by `issuer` or else by itself. */
export function createCertificate({ name, issuer, isAuthority = false, markerOid, keyType = 'ec' }) {
  const { publicKey, privateKey } = generateKeyPairSync(keyType, { namedCurve: 'prime256v1', modulusLength: 2048, ...PEM_ENCODINGS })
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '400101000000Z',
    sbjpubkey: publicKey,
    ext: [{ extname: 'basicConstraints', cA: isAuthority }, ...markerOid ? [{ extname: markerOid, extn: ASN1_NULL_HEX }] : []],
    sigalg: keyType === 'ec' ? 'SHA256withECDSA' : 'SHA256withRSA',
    cakey: issuer?.privateKey ?? privateKey,
  })
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw }
}
