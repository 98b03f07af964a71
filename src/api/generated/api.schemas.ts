/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
export type BlankEnum = (typeof BlankEnum)[keyof typeof BlankEnum];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const BlankEnum = {
  '': '',
} as const;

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

export type Gender = (typeof Gender)[keyof typeof Gender];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const Gender = {
  women: 'women',
  men: 'men',
  unisex: 'unisex',
  kids: 'kids',
} as const;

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

export type NullEnum = (typeof NullEnum)[keyof typeof NullEnum];

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const NullEnum = {} as const;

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

export interface PaginatedProductSummaryList {
  results: ProductSummary[];
  /** @nullable */
  nextCursor: string | null;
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

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ProductColour = { ...Colour, ...BlankEnum, ...NullEnum } as const;
/**
 * @nullable
 */
export type ProductColour = (typeof ProductColour)[keyof typeof ProductColour] | null;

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

// eslint-disable-next-line @typescript-eslint/no-redeclare
export const ProductSummaryColour = { ...Colour, ...BlankEnum, ...NullEnum } as const;
/**
 * @nullable
 */
export type ProductSummaryColour = (typeof ProductSummaryColour)[keyof typeof ProductSummaryColour] | null;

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

export interface SignInCodeRequest {
  /**
   * @minLength 1
   * @maxLength 254
   */
  email: string;
}

export interface SocketEvents {
  'notification:new': Notification;
  'push:message': Notification;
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

export interface UploadRequest {
  file: Blob;
  type?: MediaType;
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
