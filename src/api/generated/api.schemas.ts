/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
export interface AccountDeletionRequest {
  /**
   * The account's own handle, as confirmation.
   * @minLength 1
   */
  handle: string;
}

export interface Address {
  /** @maxLength 80 */
  name: string;
  /** @maxLength 120 */
  street: string;
  /**
   * Flat, floor or company.
   * @maxLength 120
   */
  unit: string;
  /**
   * @minLength 3
   * @maxLength 12
   */
  postcode: string;
  /** @maxLength 80 */
  city: string;
  country: DeliveryCountry;
}

export interface AddressRequest {
  /**
   * @minLength 1
   * @maxLength 80
   */
  name: string;
  /**
   * @minLength 1
   * @maxLength 120
   */
  street: string;
  /**
   * Flat, floor or company.
   * @maxLength 120
   */
  unit?: string;
  /**
   * @minLength 3
   * @maxLength 12
   */
  postcode: string;
  /**
   * @minLength 1
   * @maxLength 80
   */
  city: string;
  country: DeliveryCountry;
}

export interface Alert {
  readonly id: string;
  kind: AlertKind;
  productId: string;
  /**
   * Back in stock only; null is any size.
   * @nullable
   */
  variantId: string | null;
  active: boolean;
  readonly product: ProductSummary;
  /** @nullable */
  readonly size: string | null;
}

export type AlertKind = (typeof AlertKind)[keyof typeof AlertKind];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AlertKind = {
  price_drop: 'price_drop',
  back_in_stock: 'back_in_stock',
  drop: 'drop',
} as const;

export interface AlertRequest {
  kind: AlertKind;
  productId: string;
  /**
   * Back in stock only; null is any size.
   * @nullable
   */
  variantId?: string | null;
  active?: boolean;
}

export interface AttributionRequest {
  lookId: string;
  productId: string;
}

/**
 * @nullable
 */
export type AvatarRejectionReason = RejectionReason | null;

export interface Avatar {
  readonly id: string;
  /** @maxLength 40 */
  name: string;
  readonly isSelf: boolean;
  readonly consentGiven: boolean;
  readonly status: AvatarStatus;
  /** @nullable */
  readonly rejectionReason: AvatarRejectionReason;
  /** @nullable */
  readonly rejectionMessage: string | null;
  readonly photoUrl: string;
  readonly thumbnailUrl: string;
  /**
   * 3:4, aligned with its results.
   * @nullable
   */
  readonly framedPhotoUrl: string | null;
  readonly createdAt: string;
}

export interface AvatarCreateRequest {
  /**
   * @minLength 1
   * @maxLength 40
   */
  name: string;
  /** An id from POST /media. */
  mediaId: string;
  isSelf: boolean;
  consentGiven?: boolean;
}

export type AvatarStatus = (typeof AvatarStatus)[keyof typeof AvatarStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const AvatarStatus = {
  pending: 'pending',
  ready: 'ready',
  rejected: 'rejected',
} as const;

export type Background = (typeof Background)[keyof typeof Background];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Background = {
  studio: 'studio',
  gallery: 'gallery',
  loft: 'loft',
  terrace: 'terrace',
  beach: 'beach',
} as const;

export interface Balance {
  pendingMinor: number;
  availableMinor: number;
  /** Requested and paid withdrawals. */
  withdrawnMinor: number;
  readonly minWithdrawalMinor: number;
}

export interface BrandList {
  brands: string[];
}

export interface Cart {
  lines: CartLine[];
}

export interface CartEditRequest {
  variantId: string;
  /**
   * The line's new quantity. Zero removes it.
   * @minimum 0
   * @maximum 10
   */
  qty: number;
}

export interface CartLine {
  variantId: string;
  size: string;
  qty: number;
  /** Without the units that other shoppers are paying for. */
  stock: number;
  /** False once the product has left the shop. */
  isAvailable: boolean;
  product: ProductSummary;
  store: Store;
}

export type Category = (typeof Category)[keyof typeof Category];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Category = {
  top: 'top',
  bottom: 'bottom',
  dress: 'dress',
  outerwear: 'outerwear',
  shoes: 'shoes',
  bag: 'bag',
  accessory: 'accessory',
} as const;

export interface Checkout {
  readonly id: string;
  status: CheckoutStatus;
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  totalMinor: number;
  declineMessage: string;
}

export type CheckoutStatus = (typeof CheckoutStatus)[keyof typeof CheckoutStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CheckoutStatus = {
  open: 'open',
  paid: 'paid',
  expired: 'expired',
} as const;

export type Colour = (typeof Colour)[keyof typeof Colour];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Colour = {
  black: 'black',
  white: 'white',
  grey: 'grey',
  beige: 'beige',
  brown: 'brown',
  red: 'red',
  pink: 'pink',
  orange: 'orange',
  yellow: 'yellow',
  green: 'green',
  blue: 'blue',
  navy: 'navy',
  purple: 'purple',
  multicolour: 'multicolour',
} as const;

export interface Comment {
  id: string;
  author: UserSummary;
  body: string;
  isEdited: boolean;
  createdAt: string;
}

export interface CommentCreateRequest {
  /**
   * @minLength 1
   * @maxLength 500
   */
  body: string;
  /** Client-generated, so that a retry adds no second comment. */
  id?: string;
}

export interface CommentUpdateRequest {
  /**
   * @minLength 1
   * @maxLength 500
   */
  body: string;
}

export interface Commission {
  readonly id: string;
  orderId: string;
  /** @nullable */
  lookId: string | null;
  product: ProductSummary;
  saleMinor: number;
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  amountMinor: number;
  status: CommissionStatus;
  /**
   * Null until the order is delivered.
   * @nullable
   */
  availableAt: string | null;
  readonly createdAt: string;
}

export type CommissionStatus = (typeof CommissionStatus)[keyof typeof CommissionStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const CommissionStatus = {
  pending: 'pending',
  available: 'available',
  reversed: 'reversed',
} as const;

export interface CsvFeedRequest {
  file: Blob;
}

export interface DataExport {
  readonly id: string;
  status: DataExportStatus;
  /** @nullable */
  readonly downloadUrl: string | null;
  /** @nullable */
  byteCount: number | null;
  readonly createdAt: string;
  expiresAt: string;
}

export type DataExportStatus = (typeof DataExportStatus)[keyof typeof DataExportStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DataExportStatus = {
  preparing: 'preparing',
  ready: 'ready',
  failed: 'failed',
} as const;

export interface DeletionSummary {
  openOrders: Order[];
  pendingMinor: number;
  availableMinor: number;
}

export type DeliveryCountry = (typeof DeliveryCountry)[keyof typeof DeliveryCountry];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DeliveryCountry = {
  AT: 'AT',
  BE: 'BE',
  BG: 'BG',
  HR: 'HR',
  CY: 'CY',
  CZ: 'CZ',
  DK: 'DK',
  EE: 'EE',
  FI: 'FI',
  FR: 'FR',
  DE: 'DE',
  GR: 'GR',
  HU: 'HU',
  IE: 'IE',
  IT: 'IT',
  LV: 'LV',
  LT: 'LT',
  LU: 'LU',
  MT: 'MT',
  NL: 'NL',
  PL: 'PL',
  PT: 'PT',
  RO: 'RO',
  SK: 'SK',
  SI: 'SI',
  ES: 'ES',
  SE: 'SE',
} as const;

export type DetectionFailure = (typeof DetectionFailure)[keyof typeof DetectionFailure];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DetectionFailure = {
  no_garment: 'no_garment',
  flagged_content: 'flagged_content',
  processing_error: 'processing_error',
} as const;

export type DetectionStatus = (typeof DetectionStatus)[keyof typeof DetectionStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const DetectionStatus = {
  pending: 'pending',
  ready: 'ready',
  rejected: 'rejected',
} as const;

export interface FeedPage {
  results: LookCard[];
  /**
   * @nullable
   * @pattern ^[0-9a-f]{32}-[0-9]{1,7}$
   */
  nextCursor: string | null;
}

/**
 * @nullable
 */
export type FeedProductRequestColour = Colour | null;

export type FeedProductRequestTryonOverrides = { [key: string]: string };

/**
 * A new product needs title, brand, category, gender, season, priceMinor and variants. Omitted fields are kept.
 */
export interface FeedProductRequest {
  /**
   * The store's own identifier.
   * @minLength 1
   * @maxLength 64
   */
  sku: string;
  /**
   * @minLength 1
   * @maxLength 120
   */
  title?: string;
  /**
   * @minLength 1
   * @maxLength 80
   */
  brand?: string;
  category?: Category;
  gender?: Gender;
  season?: Season;
  /**
   * @minimum 50
   * @maximum 9999999
   */
  priceMinor?: number;
  variants?: FeedVariantRequest[];
  /** @maxLength 5000 */
  description?: string;
  /** @nullable */
  colour?: FeedProductRequestColour;
  /** @maxLength 40 */
  barcode?: string;
  /** @maxItems 10 */
  imageUrls?: string[];
  isActive?: boolean;
  /**
   * Makes the product a drop.
   * @nullable
   */
  dropStartsAt?: string | null;
  tryonOverrides?: FeedProductRequestTryonOverrides;
}

export interface FeedVariantRequest {
  /**
   * @minLength 1
   * @maxLength 20
   */
  size: string;
  /**
   * @minimum 0
   * @maximum 1000000
   */
  stock: number;
}

export interface Folder {
  readonly id: string;
  readonly ownerId: string;
  /** @maxLength 60 */
  name: string;
  readonly shared: boolean;
  /** @nullable */
  readonly inviteCode: string | null;
  readonly itemCount: number;
  readonly previews: readonly FolderPreview[];
  readonly members: readonly FolderMember[];
}

export interface FolderInvite {
  readonly id: string;
  /** @maxLength 60 */
  name: string;
  owner: UserSummary;
  memberCount: number;
  isMember: boolean;
}

/**
 * @nullable
 */
export type FolderItemProduct = ProductSummary | null;

/**
 * @nullable
 */
export type FolderItemAddedBy = UserSummary | null;

export interface FolderItem {
  readonly id: string;
  readonly folderId: string;
  upVotes: number;
  downVotes: number;
  refType: FolderRefType;
  refId: string;
  readonly title: string;
  /** @nullable */
  readonly thumbnailUrl: string | null;
  /** @nullable */
  product: FolderItemProduct;
  /** @nullable */
  addedBy: FolderItemAddedBy;
  /** 1, -1, or 0 without a vote. */
  myVote: number;
  commentCount: number;
  readonly createdAt: string;
}

export interface FolderItemCreateRequest {
  refId: string;
  refType: FolderRefType;
}

export interface FolderMember {
  user: UserSummary;
  role: FolderRole;
}

export interface FolderMemberRequest {
  user: UserSummaryRequest;
  role: FolderRole;
}

export interface FolderPreview {
  readonly id: string;
  refType: FolderRefType;
  /** @nullable */
  readonly thumbnailUrl: string | null;
}

export interface FolderPreviewRequest {
  refType: FolderRefType;
}

export type FolderRefType = (typeof FolderRefType)[keyof typeof FolderRefType];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FolderRefType = {
  look: 'look',
  product: 'product',
  garment: 'garment',
} as const;

export interface FolderRequest {
  /**
   * @minLength 1
   * @maxLength 60
   */
  name: string;
}

export type FolderRole = (typeof FolderRole)[keyof typeof FolderRole];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FolderRole = {
  owner: 'owner',
  member: 'member',
} as const;

export interface FolderUpdate {
  id: string;
}

export type FollowStatus = (typeof FollowStatus)[keyof typeof FollowStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const FollowStatus = {
  none: 'none',
  requested: 'requested',
  following: 'following',
} as const;

/**
 * @nullable
 */
export type GarmentColour = Colour | null;

/**
 * @nullable
 */
export type GarmentSeason = Season | null;

/**
 * The fields that a viewer other than the owner can see.
 */
export interface Garment {
  readonly id: string;
  /** @nullable */
  readonly productId: string | null;
  title: string;
  /** @maxLength 80 */
  brand: string;
  category: Category;
  /** @nullable */
  colour: GarmentColour;
  /** @nullable */
  season: GarmentSeason;
  readonly photoUrl: string;
  readonly thumbnailUrl: string;
  /** @maxLength 120 */
  name: string;
  source: GarmentSource;
  /**
   * @minimum 0
   * @maximum 2147483647
   * @nullable
   */
  priceMinor: number | null;
  tags: string[];
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  wearCount: number;
  /** @nullable */
  lastWornAt: string | null;
  readonly isDetecting: boolean;
  readonly createdAt: string;
}

/**
 * @nullable
 */
export type GarmentCreateRequestColour = Colour | null;

/**
 * @nullable
 */
export type GarmentCreateRequestSeason = Season | null;

export interface GarmentCreateRequest {
  id: string;
  productId?: string;
  photoId?: string;
  /** @maxLength 120 */
  name?: string;
  /** @maxLength 80 */
  brand?: string;
  category: Category;
  /** @nullable */
  colour?: GarmentCreateRequestColour;
  /** @nullable */
  season?: GarmentCreateRequestSeason;
  /**
   * @minimum 0
   * @maximum 100000000
   * @nullable
   */
  priceMinor?: number | null;
  /** @maxItems 20 */
  tags?: string[];
}

/**
 * @nullable
 */
export type GarmentPhotoReason = DetectionFailure | null;

/**
 * @nullable
 */
export type GarmentPhotoCategory = Category | null;

/**
 * @nullable
 */
export type GarmentPhotoColour = Colour | null;

/**
 * @nullable
 */
export type GarmentPhotoSeason = Season | null;

export interface GarmentPhoto {
  readonly id: string;
  status: DetectionStatus;
  /** Whether the app shows progress. An older pending photo is still detected once a worker is available. */
  readonly isDetecting: boolean;
  /** @nullable */
  reason: GarmentPhotoReason;
  /** @nullable */
  readonly cutoutUrl: string | null;
  /** @nullable */
  readonly thumbnailUrl: string | null;
  /** @nullable */
  category: GarmentPhotoCategory;
  /** @nullable */
  colour: GarmentPhotoColour;
  /** @nullable */
  season: GarmentPhotoSeason;
  /** @maxLength 80 */
  brand: string;
}

export interface GarmentPhotoCreateRequest {
  id: string;
  mediaId: string;
}

export type GarmentSource = (typeof GarmentSource)[keyof typeof GarmentSource];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GarmentSource = {
  photo: 'photo',
  barcode: 'barcode',
  purchase: 'purchase',
} as const;

/**
 * @nullable
 */
export type GarmentSummaryColour = Colour | null;

/**
 * @nullable
 */
export type GarmentSummarySeason = Season | null;

/**
 * The fields that a viewer other than the owner can see.
 */
export interface GarmentSummary {
  readonly id: string;
  /** @nullable */
  readonly productId: string | null;
  title: string;
  /** @maxLength 80 */
  brand: string;
  category: Category;
  /** @nullable */
  colour: GarmentSummaryColour;
  /** @nullable */
  season: GarmentSummarySeason;
  readonly photoUrl: string;
  readonly thumbnailUrl: string;
}

export type Gender = (typeof Gender)[keyof typeof Gender];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Gender = {
  women: 'women',
  men: 'men',
  unisex: 'unisex',
  kids: 'kids',
} as const;

export interface Hashtag {
  /** @maxLength 30 */
  name: string;
  /**
   * The number of public looks that carry it.
   * @minimum -2147483648
   * @maximum 2147483647
   */
  lookCount: number;
}

export interface ImportSummary {
  createdCount: number;
  updatedCount: number;
  variantCount: number;
}

export interface ItemRefRequest {
  type: OutfitItemType;
  id: string;
  /**
   * @minimum 0
   * @maximum 1
   */
  x?: number;
  /**
   * @minimum 0
   * @maximum 1
   */
  y?: number;
  /**
   * @minimum 0.1
   * @maximum 1.5
   */
  size?: number;
  /**
   * @minimum -360
   * @maximum 360
   */
  rotation?: number;
}

export type Lighting = (typeof Lighting)[keyof typeof Lighting];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Lighting = {
  soft: 'soft',
  daylight: 'daylight',
  golden: 'golden',
  dramatic: 'dramatic',
} as const;

export interface LikeCount {
  readonly likeCount: number;
}

/**
 * @nullable
 */
export type LookStyle = Style | null;

/**
 * @nullable
 */
export type LookOccasion = Occasion | null;

export interface Look {
  readonly id: string;
  author: UserSummary;
  readonly caption: string;
  /** @nullable */
  readonly style: LookStyle;
  readonly status: LookStatus;
  readonly visibility: Visibility;
  readonly mediaType: MediaType;
  readonly mediaCount: number;
  cover: LookCover;
  /** The number of distinct tagged products. */
  itemCount: number;
  readonly tryOnCount: number;
  readonly likeCount: number;
  isLiked: boolean;
  readonly createdAt: string;
  readonly hashtags: readonly string[];
  /** @nullable */
  readonly occasion: LookOccasion;
  media: LookMedia[];
  tags: Tag[];
  commentCount: number;
}

/**
 * @nullable
 */
export type LookCardStyle = Style | null;

export interface LookCard {
  readonly id: string;
  author: UserSummary;
  readonly caption: string;
  /** @nullable */
  readonly style: LookCardStyle;
  readonly status: LookStatus;
  readonly visibility: Visibility;
  readonly mediaType: MediaType;
  readonly mediaCount: number;
  cover: LookCover;
  /** The number of distinct tagged products. */
  itemCount: number;
  readonly tryOnCount: number;
  readonly likeCount: number;
  isLiked: boolean;
  readonly createdAt: string;
}

export interface LookCount {
  lookCount: number;
}

export interface LookCover {
  readonly url: string;
  readonly thumbnailUrl: string;
  width: number;
  height: number;
  isAiGenerated: boolean;
}

/**
 * @nullable
 */
export type LookCreateRequestOccasion = Occasion | null;

/**
 * @nullable
 */
export type LookCreateRequestStyle = Style | null;

export interface LookCreateRequest {
  /** Client-generated, so that a retry posts no second look. */
  id?: string;
  mediaType?: MediaType;
  /**
   * Ids from POST /media, cover first.
   * @minItems 1
   * @maxItems 10
   */
  mediaIds: string[];
  /** @maxLength 1000 */
  caption?: string;
  /** @maxItems 10 */
  hashtags?: string[];
  /** @nullable */
  occasion?: LookCreateRequestOccasion;
  /** @nullable */
  style?: LookCreateRequestStyle;
  visibility?: Visibility;
  /** @maxItems 30 */
  tags?: TagInputRequest[];
}

export interface LookMedia {
  readonly url: string;
  readonly thumbnailUrl: string;
  width: number;
  height: number;
  isAiGenerated: boolean;
}

export type LookStatus = (typeof LookStatus)[keyof typeof LookStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const LookStatus = {
  pending: 'pending',
  published: 'published',
  rejected: 'rejected',
  failed: 'failed',
  hidden: 'hidden',
} as const;

export interface MarkReadRequest {
  /** The createdAt of the newest notification that the user has seen. */
  until: string;
}

export interface Me {
  readonly id: string;
  /** @pattern ^[a-z0-9_][a-z0-9_.]{1,22}[a-z0-9_]$ */
  handle: string;
  /** @maxLength 60 */
  displayName: string;
  /** @nullable */
  readonly avatarMediaUrl: string | null;
  readonly email: string;
  /** @maxLength 160 */
  bio: string;
  profileVisibility: Visibility;
  wardrobeVisibility: Visibility;
  /** @maxItems 6 */
  styles: Style[];
  /** @maxItems 10 */
  brands: string[];
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  priceMin: number;
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  priceMax: number;
  readonly currency: string;
  onboardingStep: OnboardingStep;
  mutedNotificationKinds: NotificationKind[];
  /**
   * Consent to body-photo processing.
   * @nullable
   */
  readonly photoConsentAt: string | null;
  readonly createdAt: string;
}

export interface Media {
  readonly id: string;
  readonly url: string;
  readonly thumbnailUrl: string;
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  width: number;
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  height: number;
  isAiGenerated: boolean;
}

export type MediaType = (typeof MediaType)[keyof typeof MediaType];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const MediaType = {
  photo: 'photo',
  video: 'video',
} as const;

export interface NewWithdrawalRequest {
  /** Repeat it to retry a request safely. */
  idempotencyKey?: string;
  /**
   * @minimum 0
   * @maximum 100000000
   */
  amountMinor: number;
  /**
   * @minLength 1
   * @maxLength 70
   */
  holderName: string;
  /**
   * In any case and spacing.
   * @minLength 1
   * @maxLength 80
   */
  iban: string;
}

/**
 * @nullable
 */
export type NotificationActor = UserSummary | null;

export interface Notification {
  readonly id: string;
  kind: NotificationKind;
  /** @nullable */
  actor: NotificationActor;
  payload: NotificationPayload;
  /** @nullable */
  readAt: string | null;
  readonly createdAt: string;
}

export type NotificationKind = (typeof NotificationKind)[keyof typeof NotificationKind];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const NotificationKind = {
  price_drop: 'price_drop',
  back_in_stock: 'back_in_stock',
  drop: 'drop',
  social: 'social',
  folder: 'folder',
  order: 'order',
  earnings: 'earnings',
  account: 'account',
} as const;

export interface NotificationPayload {
  title: string;
  body: string;
  /**
   * A deep-link path, such as /orders/ID.
   * @nullable
   */
  link: string | null;
  /** @nullable */
  imageUrl: string | null;
}

export type Occasion = (typeof Occasion)[keyof typeof Occasion];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Occasion = {
  everyday: 'everyday',
  work: 'work',
  weekend: 'weekend',
  date: 'date',
  party: 'party',
  wedding: 'wedding',
  holiday: 'holiday',
  workout: 'workout',
} as const;

export type OnboardingStep = (typeof OnboardingStep)[keyof typeof OnboardingStep];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OnboardingStep = {
  profile: 'profile',
  styles: 'styles',
  brands: 'brands',
  price: 'price',
  avatar: 'avatar',
  done: 'done',
} as const;

/**
 * @nullable
 */
export type OrderAddress = Address | null;

export interface Order {
  readonly id: string;
  number: string;
  status: OrderStatus;
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  totalMinor: number;
  /** @nullable */
  address: OrderAddress;
  lines: OrderLine[];
  /** @maxLength 60 */
  carrier: string;
  /** @maxLength 60 */
  trackingNumber: string;
  trackingUrl: string;
  trackingEvents: TrackingEvent[];
  returns: OrderReturn[];
  readonly createdAt: string;
  /** @nullable */
  paidAt: string | null;
  /** @nullable */
  deliveredAt: string | null;
  readonly updatedAt: string;
  readonly checkoutId: string;
  store: Store;
  paymentRef: string;
  readonly refundedMinor: number;
  /**
   * The store's terms at the time of purchase.
   * @minimum 0
   * @maximum 32767
   */
  returnDays: number;
  returnAddress: string;
  /** @nullable */
  returnDeadline: string | null;
  readonly canRequestReturn: boolean;
}

export interface OrderLine {
  readonly id: string;
  sku: string;
  title: string;
  size: string;
  /**
   * @minimum 0
   * @maximum 32767
   */
  qty: number;
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  unitPriceMinor: number;
  readonly totalMinor: number;
  /**
   * @minimum 0
   * @maximum 32767
   */
  refundedQty: number;
  product: ProductSummary;
  /** @nullable */
  readonly attributedLookId: string | null;
}

export interface OrderReturn {
  readonly id: string;
  status: ReturnStatus;
  reason: ReturnReason;
  items: ReturnItem[];
  readonly createdAt: string;
}

export type OrderStatus = (typeof OrderStatus)[keyof typeof OrderStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OrderStatus = {
  pending_payment: 'pending_payment',
  paid: 'paid',
  shipped: 'shipped',
  delivered: 'delivered',
  return_requested: 'return_requested',
  returned: 'returned',
  refunded: 'refunded',
  cancelled: 'cancelled',
} as const;

export interface OrderUpdate {
  readonly id: string;
  readonly checkoutId: string;
  status: OrderStatus;
}

export interface Outfit {
  readonly id: string;
  /** @maxLength 60 */
  name: string;
  itemRefs: OutfitItem[];
  /** @nullable */
  readonly planId: string | null;
  dates: string[];
  wornDates: string[];
  readonly createdAt: string;
}

export interface OutfitCreateRequest {
  id: string;
  /** @maxLength 60 */
  name?: string;
  /** @maxItems 20 */
  itemRefs: ItemRefRequest[];
  /** @nullable */
  planId?: string | null;
  /** @maxItems 1000 */
  dates?: string[];
}

/**
 * @nullable
 */
export type OutfitItemProduct = ProductSummary | null;

export interface OutfitItem {
  readonly type: OutfitItemType;
  readonly id: string;
  /** Centre, as a fraction of the canvas width. */
  x: number;
  /** Centre, as a fraction of the canvas height. */
  y: number;
  /** Side of the item's square, as a fraction of the canvas width. */
  size: number;
  /** Degrees, clockwise. */
  rotation: number;
  /** @nullable */
  product: OutfitItemProduct;
}

export type OutfitItemType = (typeof OutfitItemType)[keyof typeof OutfitItemType];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const OutfitItemType = {
  garment: 'garment',
  product: 'product',
} as const;

export interface PackedItemRequest {
  /** A garment or product in one of the plan's outfits. */
  itemId: string;
  isPacked: boolean;
}

export interface PaginatedAlertList {
  results: Alert[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedCommentList {
  results: Comment[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedCommissionList {
  results: Commission[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedFolderItemList {
  results: FolderItem[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedFolderList {
  results: Folder[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedGarmentList {
  results: Garment[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedGarmentSummaryList {
  results: GarmentSummary[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedHashtagList {
  results: Hashtag[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedLookCardList {
  results: LookCard[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedNotificationList {
  results: Notification[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedOrderList {
  results: Order[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedOutfitList {
  results: Outfit[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedPlanList {
  results: Plan[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedProductList {
  results: Product[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedProductSummaryList {
  results: ProductSummary[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedSearchResultList {
  results: SearchResult[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedStoreOrderList {
  results: StoreOrder[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedStoreProductList {
  results: StoreProduct[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedTryOnJobList {
  results: TryOnJob[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedUserListItemList {
  results: UserListItem[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedUserSummaryList {
  results: UserSummary[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedWithdrawalList {
  results: Withdrawal[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PatchedAvatarRequest {
  /**
   * @minLength 1
   * @maxLength 40
   */
  name?: string;
}

/**
 * @nullable
 */
export type PatchedGarmentUpdateRequestColour = Colour | null;

/**
 * @nullable
 */
export type PatchedGarmentUpdateRequestSeason = Season | null;

export interface PatchedGarmentUpdateRequest {
  photoId?: string;
  /** @maxLength 120 */
  name?: string;
  /** @maxLength 80 */
  brand?: string;
  category?: Category;
  /** @nullable */
  colour?: PatchedGarmentUpdateRequestColour;
  /** @nullable */
  season?: PatchedGarmentUpdateRequestSeason;
  /**
   * @minimum 0
   * @maximum 100000000
   * @nullable
   */
  priceMinor?: number | null;
  /** @maxItems 20 */
  tags?: string[];
}

/**
 * @nullable
 */
export type PatchedLookUpdateRequestOccasion = Occasion | null;

/**
 * @nullable
 */
export type PatchedLookUpdateRequestStyle = Style | null;

export interface PatchedLookUpdateRequest {
  /** @maxLength 1000 */
  caption?: string;
  /** @maxItems 10 */
  hashtags?: string[];
  /** @nullable */
  occasion?: PatchedLookUpdateRequestOccasion;
  /** @nullable */
  style?: PatchedLookUpdateRequestStyle;
  visibility?: Visibility;
  /** @maxItems 30 */
  tags?: TagInputRequest[];
}

export interface PatchedMeRequest {
  /**
   * @minLength 1
   * @pattern ^[a-z0-9_][a-z0-9_.]{1,22}[a-z0-9_]$
   */
  handle?: string;
  /** @maxLength 60 */
  displayName?: string;
  /**
   * An id from POST /media.
   * @nullable
   */
  avatarMediaId?: string | null;
  /** @maxLength 160 */
  bio?: string;
  profileVisibility?: Visibility;
  wardrobeVisibility?: Visibility;
  /** @maxItems 6 */
  styles?: Style[];
  /** @maxItems 10 */
  brands?: string[];
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  priceMin?: number;
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  priceMax?: number;
  onboardingStep?: OnboardingStep;
  mutedNotificationKinds?: NotificationKind[];
}

export interface PatchedOutfitUpdateRequest {
  /** @maxLength 60 */
  name?: string;
  /** @maxItems 20 */
  itemRefs?: ItemRefRequest[];
  /** @nullable */
  planId?: string | null;
  /** @maxItems 1000 */
  dates?: string[];
}

export interface PatchedPlanUpdateRequest {
  kind?: PlanKind;
  /**
   * @minLength 1
   * @maxLength 60
   */
  title?: string;
  startDate?: string;
  endDate?: string;
}

export interface Plan {
  readonly id: string;
  kind: PlanKind;
  /** @maxLength 60 */
  title: string;
  startDate: string;
  endDate: string;
  packedItemIds: string[];
}

export interface PlanCreateRequest {
  id: string;
  kind: PlanKind;
  /**
   * @minLength 1
   * @maxLength 60
   */
  title: string;
  startDate: string;
  endDate: string;
}

export type PlanKind = (typeof PlanKind)[keyof typeof PlanKind];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const PlanKind = {
  trip: 'trip',
  event: 'event',
  work: 'work',
} as const;

export type Pose = (typeof Pose)[keyof typeof Pose];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Pose = {
  standing: 'standing',
  relaxed: 'relaxed',
  hand_on_hip: 'hand_on_hip',
  arms_open: 'arms_open',
} as const;

/**
 * @nullable
 */
export type ProductColour = Colour | null;

export interface Product {
  readonly id: string;
  readonly storeId: string;
  /** @maxLength 120 */
  title: string;
  /** @maxLength 80 */
  brand: string;
  category: Category;
  gender: Gender;
  season: Season;
  /** @nullable */
  colour: ProductColour;
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  priceMinor: number;
  /** @nullable */
  readonly previousPriceMinor: number | null;
  readonly currency: string;
  /** @nullable */
  readonly thumbnailUrl: string | null;
  isDrop: boolean;
  /** @nullable */
  dropStartsAt: string | null;
  description: string;
  /**
   * GTIN, zero-padded to 14 digits.
   * @maxLength 14
   */
  barcode: string;
  store: Store;
  variants: Variant[];
  /** @nullable */
  readonly cutoutUrl: string | null;
  readonly imageUrls: readonly string[];
}

/**
 * Requires the context value `existing_skus`.
 */
export interface ProductFeedRequest {
  products: FeedProductRequest[];
}

/**
 * @nullable
 */
export type ProductSummaryColour = Colour | null;

export interface ProductSummary {
  readonly id: string;
  readonly storeId: string;
  /** @maxLength 120 */
  title: string;
  /** @maxLength 80 */
  brand: string;
  category: Category;
  gender: Gender;
  season: Season;
  /** @nullable */
  colour: ProductSummaryColour;
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  priceMinor: number;
  /** @nullable */
  readonly previousPriceMinor: number | null;
  readonly currency: string;
  /** @nullable */
  readonly thumbnailUrl: string | null;
  isDrop: boolean;
  /** @nullable */
  dropStartsAt: string | null;
}

/**
 * @nullable
 */
export type ProductSummaryRequestColour = Colour | null;

export interface ProductSummaryRequest {
  /**
   * @minLength 1
   * @maxLength 120
   */
  title: string;
  /**
   * @minLength 1
   * @maxLength 80
   */
  brand: string;
  category: Category;
  gender: Gender;
  season: Season;
  /** @nullable */
  colour?: ProductSummaryRequestColour;
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  priceMinor: number;
  isDrop?: boolean;
  /** @nullable */
  dropStartsAt?: string | null;
}

export interface Profile {
  readonly id: string;
  /** @maxLength 24 */
  handle: string;
  /** @maxLength 60 */
  displayName: string;
  /** @nullable */
  readonly avatarMediaUrl: string | null;
  followStatus: FollowStatus;
  bio: string;
  profileVisibility: Visibility;
  readonly followerCount: number;
  readonly followingCount: number;
  canViewProfile: boolean;
  canViewWardrobe: boolean;
}

export interface PushTokenRequest {
  /**
   * @minLength 1
   * @maxLength 255
   */
  token: string;
}

export type RejectionReason = (typeof RejectionReason)[keyof typeof RejectionReason];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const RejectionReason = {
  too_small: 'too_small',
  no_person: 'no_person',
  multiple_people: 'multiple_people',
  not_full_body: 'not_full_body',
  not_facing_camera: 'not_facing_camera',
  face_covered: 'face_covered',
  seated: 'seated',
  no_garment: 'no_garment',
  garment_not_flat: 'garment_not_flat',
  garment_cropped: 'garment_cropped',
  shoe_not_clear: 'shoe_not_clear',
  flagged_content: 'flagged_content',
} as const;

/**
 * @nullable
 */
export type RememberedAddressAddress = Address | null;

export interface RememberedAddress {
  /** @nullable */
  address: RememberedAddressAddress;
}

export type ReportReason = (typeof ReportReason)[keyof typeof ReportReason];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReportReason = {
  nudity: 'nudity',
  harassment: 'harassment',
  no_consent: 'no_consent',
  spam: 'spam',
  illegal: 'illegal',
  other: 'other',
} as const;

export interface ReportRequest {
  targetType: ReportTargetType;
  targetId: string;
  reason: ReportReason;
  /** @maxLength 500 */
  details?: string;
}

export type ReportTargetType = (typeof ReportTargetType)[keyof typeof ReportTargetType];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReportTargetType = {
  look: 'look',
  look_comment: 'look_comment',
  folder_comment: 'folder_comment',
  user: 'user',
} as const;

export interface ReturnItem {
  lineId: string;
  /**
   * @minimum 1
   * @maximum 10
   */
  qty: number;
}

export interface ReturnItemRequest {
  lineId: string;
  /**
   * @minimum 1
   * @maximum 10
   */
  qty: number;
}

export type ReturnReason = (typeof ReturnReason)[keyof typeof ReturnReason];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReturnReason = {
  too_small: 'too_small',
  too_large: 'too_large',
  not_as_described: 'not_as_described',
  damaged: 'damaged',
  wrong_item: 'wrong_item',
  changed_mind: 'changed_mind',
  other: 'other',
} as const;

export type ReturnStatus = (typeof ReturnStatus)[keyof typeof ReturnStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ReturnStatus = {
  requested: 'requested',
  confirmed: 'confirmed',
  rejected: 'rejected',
} as const;

export interface SavedItem {
  readonly id: string;
  readonly folderId: string;
}

export type SearchResult = UserListItem | LookCard | ProductSummary | Hashtag;

export type Season = (typeof Season)[keyof typeof Season];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Season = {
  spring: 'spring',
  summer: 'summer',
  autumn: 'autumn',
  winter: 'winter',
  all: 'all',
} as const;

export interface Session {
  token: string;
  user: Me;
}

export type ShipmentEventRequestTrackingUrl = string | string;

export interface ShipmentEventRequest {
  status: ShipmentStatus;
  /** Defaults to now. */
  at?: string;
  /** @maxLength 200 */
  note?: string;
  /** @maxLength 60 */
  carrier?: string;
  /** @maxLength 60 */
  trackingNumber?: string;
  trackingUrl?: ShipmentEventRequestTrackingUrl;
}

export type ShipmentStatus = (typeof ShipmentStatus)[keyof typeof ShipmentStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ShipmentStatus = {
  shipped: 'shipped',
  in_transit: 'in_transit',
  out_for_delivery: 'out_for_delivery',
  delivered: 'delivered',
} as const;

export interface SignInCodeRequest {
  /**
   * @minLength 1
   * @maxLength 254
   */
  email: string;
}

export interface SocketEvents {
  'folder:comment': SavedItem;
  'folder:update': FolderUpdate;
  'folder:vote': VoteCount;
  'notification:new': Notification;
  'order:tracking': OrderUpdate;
  'push:message': Notification;
  'tryon:update': TryOnJob;
}

export interface StartCheckoutRequest {
  address: AddressRequest;
  /**
   * The total that the shopper agreed to.
   * @minimum 0
   * @maximum 9007199254740991
   */
  expectedTotalMinor: number;
  /**
   * @minLength 1
   * @maxLength 200
   */
  appReturnUrl?: string;
}

export interface StartReturnRequest {
  /**
   * Defaults to every unit that has not been returned.
   * @minItems 1
   * @maxItems 50
   */
  items?: ReturnItemRequest[];
  reason?: ReturnReason;
}

export interface StartedCheckout {
  id: string;
  /**
   * Null when `id` is the previous attempt, which turned out to be paid.
   * @nullable
   */
  paymentUrl: string | null;
}

export interface Store {
  readonly id: string;
  /** @maxLength 80 */
  name: string;
  verified: boolean;
  /**
   * @minimum 0
   * @maximum 32767
   */
  returnDays: number;
}

export type StoreImageSourceUrl = string | string;

export interface StoreImage {
  sourceUrl: StoreImageSourceUrl;
  readonly isDownloaded: boolean;
  readonly downloadError: string;
}

export interface StoreNoteRequest {
  /**
   * The reason, which the shopper reads.
   * @minLength 1
   * @maxLength 200
   */
  note: string;
}

/**
 * @nullable
 */
export type StoreOrderAddress = Address | null;

export interface StoreOrder {
  readonly id: string;
  number: string;
  status: OrderStatus;
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  totalMinor: number;
  /** @nullable */
  address: StoreOrderAddress;
  lines: StoreOrderLine[];
  /** @maxLength 60 */
  carrier: string;
  /** @maxLength 60 */
  trackingNumber: string;
  trackingUrl: string;
  trackingEvents: TrackingEvent[];
  returns: OrderReturn[];
  readonly createdAt: string;
  /** @nullable */
  paidAt: string | null;
  /** @nullable */
  deliveredAt: string | null;
  readonly updatedAt: string;
}

export interface StoreOrderLine {
  readonly id: string;
  sku: string;
  title: string;
  size: string;
  /**
   * @minimum 0
   * @maximum 32767
   */
  qty: number;
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  unitPriceMinor: number;
  readonly totalMinor: number;
  /**
   * @minimum 0
   * @maximum 32767
   */
  refundedQty: number;
}

/**
 * @nullable
 */
export type StoreProductColour = Colour | null;

export interface StoreProduct {
  readonly id: string;
  readonly storeId: string;
  /** @maxLength 120 */
  title: string;
  /** @maxLength 80 */
  brand: string;
  category: Category;
  gender: Gender;
  season: Season;
  /** @nullable */
  colour: StoreProductColour;
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  priceMinor: number;
  /** @nullable */
  readonly previousPriceMinor: number | null;
  readonly currency: string;
  /** @nullable */
  readonly thumbnailUrl: string | null;
  isDrop: boolean;
  /** @nullable */
  dropStartsAt: string | null;
  /**
   * The store's own identifier.
   * @maxLength 64
   */
  sku: string;
  description: string;
  /**
   * GTIN, zero-padded to 14 digits.
   * @maxLength 14
   */
  barcode: string;
  isActive: boolean;
  variants: Variant[];
  images: StoreImage[];
}

export type Style = (typeof Style)[keyof typeof Style];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Style = {
  minimalist: 'minimalist',
  streetwear: 'streetwear',
  boho: 'boho',
  sporty: 'sporty',
  classic: 'classic',
  romantic: 'romantic',
} as const;

export interface Tag {
  readonly id: string;
  /**
   * @minimum 0
   * @maximum 32767
   */
  mediaIndex: number;
  /** Fraction of the media's width, from the left. */
  x: number;
  /** Fraction of the media's height, from the top. */
  y: number;
  product: ProductSummary;
  /** @nullable */
  readonly garmentId: string | null;
  /** The product only resembles the garment worn. */
  isSimilar: boolean;
}

export interface TagInputRequest {
  /**
   * @minimum 0
   * @maximum 9
   */
  mediaIndex: number;
  /**
   * @minimum 0
   * @maximum 1
   */
  x: number;
  /**
   * @minimum 0
   * @maximum 1
   */
  y: number;
  productId: string;
  /** @nullable */
  garmentId?: string | null;
  /** Derived from the garment, if there is one. */
  isSimilar?: boolean;
}

export interface TrackingEvent {
  readonly id: string;
  at: string;
  status: TrackingStatus;
  /** @maxLength 200 */
  note: string;
}

export type TrackingStatus = (typeof TrackingStatus)[keyof typeof TrackingStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TrackingStatus = {
  paid: 'paid',
  shipped: 'shipped',
  in_transit: 'in_transit',
  out_for_delivery: 'out_for_delivery',
  delivered: 'delivered',
  return_requested: 'return_requested',
  return_rejected: 'return_rejected',
  returned: 'returned',
  refunded: 'refunded',
  cancelled: 'cancelled',
} as const;

export interface TryOnCreateRequest {
  avatarId: string;
  productIds?: string[];
  garmentIds?: string[];
  photos?: TryOnPhotoRequest[];
  /**
   * The look that the products came from.
   * @nullable
   */
  lookId?: string | null;
  pose: Pose;
  background: Background;
  lighting: Lighting;
  /**
   * Random by default. Equal seeds give equal images.
   * @minimum 0
   * @maximum 2147483647
   */
  seed?: number;
}

/**
 * @nullable
 */
export type TryOnItemProduct = ProductSummary | null;

export interface TryOnItem {
  source: TryOnSource;
  /** The id of the product, garment or uploaded photo. */
  readonly id: string;
  category: Category;
  readonly title: string;
  /** @nullable */
  readonly imageUrl: string | null;
  /** @nullable */
  product: TryOnItemProduct;
}

export interface TryOnJob {
  readonly id: string;
  readonly avatarId: string;
  avatar: Avatar;
  readonly productIds: readonly string[];
  items: TryOnItem[];
  /** @nullable */
  readonly lookId: string | null;
  pose: Pose;
  background: Background;
  lighting: Lighting;
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  seed: number;
  status: TryOnStatus;
  stage: TryOnStage;
  /** The share of stages completed, from 0 to 1. */
  readonly progress: number;
  /** @nullable */
  readonly resultUrl: string | null;
  /** @nullable */
  readonly thumbnailUrl: string | null;
  /**
   * Text for the user.
   * @nullable
   */
  error: string | null;
  readonly createdAt: string;
  readonly updatedAt: string;
}

export interface TryOnPhotoRequest {
  /** An id from POST /media. Later jobs can use it again. */
  mediaId: string;
  category: Category;
}

export interface TryOnQuota {
  limit: number;
  remaining: number;
  resetsAt: string;
}

export type TryOnSource = (typeof TryOnSource)[keyof typeof TryOnSource];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TryOnSource = {
  product: 'product',
  garment: 'garment',
  photo: 'photo',
} as const;

export type TryOnStage = (typeof TryOnStage)[keyof typeof TryOnStage];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TryOnStage = {
  queued: 'queued',
  preparing: 'preparing',
  posing: 'posing',
  warping: 'warping',
  shading: 'shading',
  lighting: 'lighting',
  done: 'done',
} as const;

export type TryOnStatus = (typeof TryOnStatus)[keyof typeof TryOnStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const TryOnStatus = {
  queued: 'queued',
  running: 'running',
  done: 'done',
  failed: 'failed',
  blocked: 'blocked',
} as const;

export interface UnreadCount {
  unreadCount: number;
}

export interface UploadRequest {
  file: Blob;
  type?: MediaType;
}

export interface UserListItem {
  readonly id: string;
  /** @maxLength 24 */
  handle: string;
  /** @maxLength 60 */
  displayName: string;
  /** @nullable */
  readonly avatarMediaUrl: string | null;
  followStatus: FollowStatus;
}

export interface UserSummary {
  readonly id: string;
  /** @maxLength 24 */
  handle: string;
  /** @maxLength 60 */
  displayName: string;
  /** @nullable */
  readonly avatarMediaUrl: string | null;
}

export interface UserSummaryRequest {
  /**
   * @minLength 1
   * @maxLength 24
   */
  handle?: string;
  /** @maxLength 60 */
  displayName?: string;
}

export interface Variant {
  readonly id: string;
  /** @maxLength 20 */
  size: string;
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  stock: number;
}

export interface VerifyCodeRequest {
  /**
   * @minLength 1
   * @maxLength 254
   */
  email: string;
  /**
   * @minLength 1
   * @pattern ^[0-9]{6}$
   */
  code: string;
}

export type Visibility = (typeof Visibility)[keyof typeof Visibility];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Visibility = {
  public: 'public',
  followers: 'followers',
  private: 'private',
} as const;

export interface VoteCount {
  readonly id: string;
  readonly folderId: string;
  upVotes: number;
  downVotes: number;
}

export interface VoteRequest {
  /**
   * 0 withdraws the vote.
   * @minimum -1
   * @maximum 1
   */
  value: number;
}

export interface WearChange {
  outfit: Outfit;
  /** The garments whose wear count the date affects. */
  garments: Garment[];
}

export interface WearRequest {
  /** The device's local date. */
  date: string;
  isWorn: boolean;
}

export interface Withdrawal {
  readonly id: string;
  /**
   * @minimum 0
   * @maximum 2147483647
   */
  amountMinor: number;
  ibanMasked: string;
  status: WithdrawalStatus;
  readonly createdAt: string;
  /** @nullable */
  settledAt: string | null;
}

export type WithdrawalStatus = (typeof WithdrawalStatus)[keyof typeof WithdrawalStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const WithdrawalStatus = {
  requested: 'requested',
  paid: 'paid',
  rejected: 'rejected',
} as const;

/**
 * Message per invalid field, by dotted path.
 */
export type ErrorBodyFields = { [key: string]: string };

export interface ErrorBody {
  /** Stable identifier for programs. */
  code: string;
  /** Text for the user. */
  message: string;
  /** Message per invalid field, by dotted path. */
  fields?: ErrorBodyFields;
}

/**
 * The request failed.
 */
export type ErrorResponse = ErrorBody;

export type ListAlertsParams = {
  active?: boolean;
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  kind?: ListAlertsKind;
  /**
   * Number of results to return per page.
   */
  limit?: number;
  productId?: string;
};

export type ListAlertsKind = (typeof ListAlertsKind)[keyof typeof ListAlertsKind];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListAlertsKind = {
  back_in_stock: 'back_in_stock',
  drop: 'drop',
  price_drop: 'price_drop',
} as const;

export type GetAvatarFramedPhotoParams = {
  /**
   * A list-sized WebP, or a video's poster.
   */
  size?: GetAvatarFramedPhotoSize;
};

export type GetAvatarFramedPhotoSize = (typeof GetAvatarFramedPhotoSize)[keyof typeof GetAvatarFramedPhotoSize];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetAvatarFramedPhotoSize = {
  list: 'list',
} as const;

export type GetAvatarPhotoParams = {
  /**
   * A list-sized WebP, or a video's poster.
   */
  size?: GetAvatarPhotoSize;
};

export type GetAvatarPhotoSize = (typeof GetAvatarPhotoSize)[keyof typeof GetAvatarPhotoSize];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetAvatarPhotoSize = {
  list: 'list',
} as const;

export type ListBrandsParams = {
  /**
   * @maxLength 100
   */
  query?: string;
};

export type ListDropsParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
};

export type ListCommissionsParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
};

export type ListWithdrawalsParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
};

export type GetFeedParams = {
  /**
   * Continues the ranking that returned it, with its filters.
   * @minLength 1
   * @pattern ^[0-9a-f]{32}-[0-9]{1,7}$
   */
  cursor?: string;
  /**
   * @minLength 1
   * @maxLength 30
   */
  hashtag?: string;
  /**
   * @minimum 1
   * @maximum 100
   */
  limit?: number;
  /**
   * @minLength 1
   */
  occasion?: GetFeedOccasion;
  /**
   * @minLength 1
   */
  priceBand?: GetFeedPriceBand;
  /**
   * @minLength 1
   */
  sort?: GetFeedSort;
  /**
   * @minLength 1
   */
  style?: GetFeedStyle;
};

export type GetFeedOccasion = (typeof GetFeedOccasion)[keyof typeof GetFeedOccasion];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetFeedOccasion = {
  everyday: 'everyday',
  work: 'work',
  weekend: 'weekend',
  date: 'date',
  party: 'party',
  wedding: 'wedding',
  holiday: 'holiday',
  workout: 'workout',
} as const;

export type GetFeedPriceBand = (typeof GetFeedPriceBand)[keyof typeof GetFeedPriceBand];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetFeedPriceBand = {
  under_50: 'under_50',
  from_50_to_100: 'from_50_to_100',
  from_100_to_200: 'from_100_to_200',
  over_200: 'over_200',
} as const;

export type GetFeedSort = (typeof GetFeedSort)[keyof typeof GetFeedSort];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetFeedSort = {
  for_you: 'for_you',
  trending: 'trending',
  newest: 'newest',
  most_tried_on: 'most_tried_on',
} as const;

export type GetFeedStyle = (typeof GetFeedStyle)[keyof typeof GetFeedStyle];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetFeedStyle = {
  minimalist: 'minimalist',
  streetwear: 'streetwear',
  boho: 'boho',
  sporty: 'sporty',
  classic: 'classic',
  romantic: 'romantic',
} as const;

export type ListSavedItemsParams = {
  refId: string;
};

export type ListFolderCommentsParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
};

export type GetFolderItemImageParams = {
  /**
   * A list-sized WebP, or a video's poster.
   */
  size?: GetFolderItemImageSize;
};

export type GetFolderItemImageSize = (typeof GetFolderItemImageSize)[keyof typeof GetFolderItemImageSize];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetFolderItemImageSize = {
  list: 'list',
} as const;

export type ListFoldersParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
};

export type ListFolderItemsParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
  /**
   * @minLength 1
   */
  sort?: ListFolderItemsSort;
};

export type ListFolderItemsSort = (typeof ListFolderItemsSort)[keyof typeof ListFolderItemsSort];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListFolderItemsSort = {
  newest: 'newest',
  top_voted: 'top_voted',
} as const;

export type ListHashtagsParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
  /**
   * @minLength 1
   * @maxLength 30
   */
  prefix?: string;
};

export type GetLookMediaParams = {
  /**
   * A list-sized WebP, or a video's poster.
   */
  size?: GetLookMediaSize;
};

export type GetLookMediaSize = (typeof GetLookMediaSize)[keyof typeof GetLookMediaSize];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetLookMediaSize = {
  list: 'list',
} as const;

export type ListLookCommentsParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
};

export type GetLookPreviewParams = {
  /**
   * A list-sized WebP, or a video's poster.
   */
  size?: GetLookPreviewSize;
};

export type GetLookPreviewSize = (typeof GetLookPreviewSize)[keyof typeof GetLookPreviewSize];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetLookPreviewSize = {
  list: 'list',
} as const;

export type ListBlockedUsersParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
};

export type GetDataExportArchiveParams = {
  /**
   * A list-sized WebP, or a video's poster.
   */
  size?: GetDataExportArchiveSize;
};

export type GetDataExportArchiveSize = (typeof GetDataExportArchiveSize)[keyof typeof GetDataExportArchiveSize];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetDataExportArchiveSize = {
  list: 'list',
} as const;

export type ListFollowRequestsParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
};

export type GetUploadedFileParams = {
  /**
   * A list-sized WebP, or a video's poster.
   */
  size?: GetUploadedFileSize;
};

export type GetUploadedFileSize = (typeof GetUploadedFileSize)[keyof typeof GetUploadedFileSize];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetUploadedFileSize = {
  list: 'list',
} as const;

export type ListNotificationsParams = {
  after?: string;
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  kind?: ListNotificationsKindItem[];
  /**
   * Number of results to return per page.
   */
  limit?: number;
  unread?: boolean;
};

export type ListNotificationsKindItem = (typeof ListNotificationsKindItem)[keyof typeof ListNotificationsKindItem];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListNotificationsKindItem = {
  account: 'account',
  back_in_stock: 'back_in_stock',
  drop: 'drop',
  earnings: 'earnings',
  folder: 'folder',
  order: 'order',
  price_drop: 'price_drop',
  social: 'social',
} as const;

export type ListOrdersParams = {
  checkoutId?: string;
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
};

export type ListOutfitsParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
};

export type ListPlansParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
};

export type GetProductImageParams = {
  /**
   * A list-sized WebP, or a video's poster.
   */
  size?: GetProductImageSize;
};

export type GetProductImageSize = (typeof GetProductImageSize)[keyof typeof GetProductImageSize];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetProductImageSize = {
  list: 'list',
} as const;

export type ListProductsParams = {
  category?: ListProductsCategory;
  /**
   * @nullable
   */
  colour?: ListProductsColour;
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  gender?: ListProductsGender;
  /**
   * Number of results to return per page.
   */
  limit?: number;
  priceMax?: number;
  priceMin?: number;
  query?: string;
  season?: ListProductsSeason;
  /**
   * @minLength 1
   */
  sort?: ListProductsSort;
};

export type ListProductsCategory = (typeof ListProductsCategory)[keyof typeof ListProductsCategory];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListProductsCategory = {
  accessory: 'accessory',
  bag: 'bag',
  bottom: 'bottom',
  dress: 'dress',
  outerwear: 'outerwear',
  shoes: 'shoes',
  top: 'top',
} as const;

export type ListProductsColour = (typeof ListProductsColour)[keyof typeof ListProductsColour] | null;

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListProductsColour = {
  beige: 'beige',
  black: 'black',
  blue: 'blue',
  brown: 'brown',
  green: 'green',
  grey: 'grey',
  multicolour: 'multicolour',
  navy: 'navy',
  orange: 'orange',
  pink: 'pink',
  purple: 'purple',
  red: 'red',
  white: 'white',
  yellow: 'yellow',
} as const;

export type ListProductsGender = (typeof ListProductsGender)[keyof typeof ListProductsGender];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListProductsGender = {
  kids: 'kids',
  men: 'men',
  unisex: 'unisex',
  women: 'women',
} as const;

export type ListProductsSeason = (typeof ListProductsSeason)[keyof typeof ListProductsSeason];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListProductsSeason = {
  all: 'all',
  autumn: 'autumn',
  spring: 'spring',
  summer: 'summer',
  winter: 'winter',
} as const;

export type ListProductsSort = (typeof ListProductsSort)[keyof typeof ListProductsSort];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListProductsSort = {
  recommended: 'recommended',
  newest: 'newest',
  price_low: 'price_low',
  price_high: 'price_high',
} as const;

export type GetProductCutoutParams = {
  /**
   * A list-sized WebP, or a video's poster.
   */
  size?: GetProductCutoutSize;
};

export type GetProductCutoutSize = (typeof GetProductCutoutSize)[keyof typeof GetProductCutoutSize];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetProductCutoutSize = {
  list: 'list',
} as const;

export type GetProfilePhotoParams = {
  /**
   * A list-sized WebP, or a video's poster.
   */
  size?: GetProfilePhotoSize;
};

export type GetProfilePhotoSize = (typeof GetProfilePhotoSize)[keyof typeof GetProfilePhotoSize];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetProfilePhotoSize = {
  list: 'list',
} as const;

export type ListSearchResultsParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
  /**
   * @minLength 2
   * @maxLength 100
   */
  query: string;
  /**
   * @minLength 1
   */
  type: ListSearchResultsType;
};

export type ListSearchResultsType = (typeof ListSearchResultsType)[keyof typeof ListSearchResultsType];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListSearchResultsType = {
  users: 'users',
  looks: 'looks',
  products: 'products',
  hashtags: 'hashtags',
} as const;

export type ListStoreOrdersParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
  status?: ListStoreOrdersStatus;
  updatedAfter?: string;
};

export type ListStoreOrdersStatus = (typeof ListStoreOrdersStatus)[keyof typeof ListStoreOrdersStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListStoreOrdersStatus = {
  cancelled: 'cancelled',
  delivered: 'delivered',
  paid: 'paid',
  pending_payment: 'pending_payment',
  refunded: 'refunded',
  return_requested: 'return_requested',
  returned: 'returned',
  shipped: 'shipped',
} as const;

export type ListStoreProductsParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
  sku?: string;
};

export type ListTryOnJobsParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
  status?: ListTryOnJobsStatus;
};

export type ListTryOnJobsStatus = (typeof ListTryOnJobsStatus)[keyof typeof ListTryOnJobsStatus];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ListTryOnJobsStatus = {
  blocked: 'blocked',
  done: 'done',
  failed: 'failed',
  queued: 'queued',
  running: 'running',
} as const;

export type GetTryOnResultParams = {
  /**
   * A list-sized WebP, or a video's poster.
   */
  size?: GetTryOnResultSize;
};

export type GetTryOnResultSize = (typeof GetTryOnResultSize)[keyof typeof GetTryOnResultSize];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetTryOnResultSize = {
  list: 'list',
} as const;

export type ListFollowersParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
};

export type ListFollowingParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
};

export type ListUserLooksParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
};

export type ListUserGarmentsParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
};

export type ListGarmentsParams = {
  /**
   * The pagination cursor value.
   */
  cursor?: string;
  /**
   * Number of results to return per page.
   */
  limit?: number;
};

export type GetGarmentImageParams = {
  /**
   * A list-sized WebP, or a video's poster.
   */
  size?: GetGarmentImageSize;
};

export type GetGarmentImageSize = (typeof GetGarmentImageSize)[keyof typeof GetGarmentImageSize];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetGarmentImageSize = {
  list: 'list',
} as const;

export type GetGarmentPhotoCutoutParams = {
  /**
   * A list-sized WebP, or a video's poster.
   */
  size?: GetGarmentPhotoCutoutSize;
};

export type GetGarmentPhotoCutoutSize = (typeof GetGarmentPhotoCutoutSize)[keyof typeof GetGarmentPhotoCutoutSize];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const GetGarmentPhotoCutoutSize = {
  list: 'list',
} as const;
