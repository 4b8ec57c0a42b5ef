/** The yearly Pro subscription, under the same id in the App Store and Google Play. */
export const PRO_PRODUCT_ID = 'app.skipline.pro.yearly'

/** The iOS bundle identifier and the Android package name. */
export const APPLICATION_ID = 'app.skipline'

/** Proof of a purchase: a StoreKit 2 signed transaction (JWS), or a Play purchase token. */
export interface PurchaseReceipt {
  store: 'appStore' | 'playStore'
  token: string
}
