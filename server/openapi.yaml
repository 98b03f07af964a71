openapi: 3.0.3
info:
  title: Twirl API
  version: 1.0.0
paths:
  /auth/code:
    post:
      operationId: requestSignInCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/sign-out:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /auth/verify:
    post:
      operationId: verifySignInCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /barcode/{code}:
    get:
      operationId: getProductByBarcode
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - products
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateMe
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMeRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /media:
    post:
      operationId: uploadMedia
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Media'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /media/{id}:
    get:
      operationId: getUploadedFile
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          type: string
          enum:
          - list
        description: A list-sized WebP, or a video's poster.
      tags:
      - media
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /product-images/{id}:
    get:
      operationId: getProductImage
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          type: string
          enum:
          - list
        description: A list-sized WebP, or a video's poster.
      tags:
      - products
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /products:
    get:
      operationId: listProducts
      parameters:
      - in: query
        name: category
        schema:
          type: string
          enum:
          - accessory
          - bag
          - bottom
          - dress
          - outerwear
          - shoes
          - top
      - in: query
        name: colour
        schema:
          type: string
          nullable: true
          enum:
          - beige
          - black
          - blue
          - brown
          - green
          - grey
          - multicolour
          - navy
          - orange
          - pink
          - purple
          - red
          - white
          - yellow
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: gender
        schema:
          type: string
          enum:
          - kids
          - men
          - unisex
          - women
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: priceMax
        schema:
          type: integer
      - in: query
        name: priceMin
        schema:
          type: integer
      - in: query
        name: query
        schema:
          type: string
      - in: query
        name: season
        schema:
          type: string
          enum:
          - all
          - autumn
          - spring
          - summer
          - winter
      tags:
      - products
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProductSummaryList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /products/{id}:
    get:
      operationId: getProduct
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - products
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Product'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /products/{id}/cutout:
    get:
      operationId: getProductCutout
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          type: string
          enum:
          - list
        description: A list-sized WebP, or a video's poster.
      tags:
      - products
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /profile-photos/{id}:
    get:
      operationId: getProfilePhoto
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: size
        schema:
          type: string
          enum:
          - list
        description: A list-sized WebP, or a video's poster.
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        '206':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    BlankEnum:
      enum:
      - ''
    Category:
      enum:
      - top
      - bottom
      - dress
      - outerwear
      - shoes
      - bag
      - accessory
      type: string
    Colour:
      enum:
      - black
      - white
      - grey
      - beige
      - brown
      - red
      - pink
      - orange
      - yellow
      - green
      - blue
      - navy
      - purple
      - multicolour
      type: string
    Gender:
      enum:
      - women
      - men
      - unisex
      - kids
      type: string
    Me:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        handle:
          type: string
          pattern: ^[a-z0-9_][a-z0-9_.]{1,22}[a-z0-9_]$
        displayName:
          type: string
          maxLength: 60
        avatarMediaUrl:
          type: string
          readOnly: true
          nullable: true
        email:
          type: string
          format: email
          readOnly: true
        bio:
          type: string
          maxLength: 160
        profileVisibility:
          $ref: '#/components/schemas/Visibility'
        wardrobeVisibility:
          $ref: '#/components/schemas/Visibility'
        styles:
          type: array
          items:
            $ref: '#/components/schemas/Style'
          maxItems: 6
        brands:
          type: array
          items:
            type: string
            maxLength: 80
          maxItems: 10
        priceMin:
          type: integer
          maximum: 2147483647
          minimum: 0
        priceMax:
          type: integer
          maximum: 2147483647
          minimum: 0
        currency:
          type: string
          readOnly: true
        onboardingStep:
          $ref: '#/components/schemas/OnboardingStep'
        mutedNotificationKinds:
          type: array
          items:
            $ref: '#/components/schemas/NotificationKind'
        photoConsentAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: Consent to body-photo processing.
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - avatarMediaUrl
      - bio
      - brands
      - createdAt
      - currency
      - displayName
      - email
      - handle
      - id
      - mutedNotificationKinds
      - onboardingStep
      - photoConsentAt
      - priceMax
      - priceMin
      - profileVisibility
      - styles
      - wardrobeVisibility
    Media:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        url:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          readOnly: true
        width:
          type: integer
          maximum: 2147483647
          minimum: 0
        height:
          type: integer
          maximum: 2147483647
          minimum: 0
        isAiGenerated:
          type: boolean
      required:
      - height
      - id
      - isAiGenerated
      - thumbnailUrl
      - url
      - width
    MediaType:
      enum:
      - photo
      - video
      type: string
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          $ref: '#/components/schemas/NotificationKind'
        actor:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          nullable: true
        payload:
          $ref: '#/components/schemas/NotificationPayload'
        readAt:
          type: string
          format: date-time
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - actor
      - createdAt
      - id
      - kind
      - payload
      - readAt
    NotificationKind:
      enum:
      - price_drop
      - back_in_stock
      - drop
      - social
      - folder
      - order
      - earnings
      - account
      type: string
    NotificationPayload:
      type: object
      properties:
        title:
          type: string
        body:
          type: string
        link:
          type: string
          nullable: true
          description: A deep-link path, such as /orders/ID.
        imageUrl:
          type: string
          nullable: true
      required:
      - body
      - imageUrl
      - link
      - title
    NullEnum:
      enum:
      - null
    OnboardingStep:
      enum:
      - profile
      - styles
      - brands
      - price
      - avatar
      - done
      type: string
    PaginatedProductSummaryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ProductSummary'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PatchedMeRequest:
      type: object
      properties:
        handle:
          type: string
          minLength: 1
          pattern: ^[a-z0-9_][a-z0-9_.]{1,22}[a-z0-9_]$
        displayName:
          type: string
          maxLength: 60
        avatarMediaId:
          type: string
          format: uuid
          writeOnly: true
          nullable: true
          description: An id from POST /media.
        bio:
          type: string
          maxLength: 160
        profileVisibility:
          $ref: '#/components/schemas/Visibility'
        wardrobeVisibility:
          $ref: '#/components/schemas/Visibility'
        styles:
          type: array
          items:
            $ref: '#/components/schemas/Style'
          maxItems: 6
        brands:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 80
          maxItems: 10
        priceMin:
          type: integer
          maximum: 2147483647
          minimum: 0
        priceMax:
          type: integer
          maximum: 2147483647
          minimum: 0
        onboardingStep:
          $ref: '#/components/schemas/OnboardingStep'
        mutedNotificationKinds:
          type: array
          items:
            $ref: '#/components/schemas/NotificationKind'
    Product:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        storeId:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          maxLength: 120
        brand:
          type: string
          maxLength: 80
        category:
          $ref: '#/components/schemas/Category'
        gender:
          $ref: '#/components/schemas/Gender'
        season:
          $ref: '#/components/schemas/Season'
        colour:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/Colour'
          - $ref: '#/components/schemas/BlankEnum'
          - $ref: '#/components/schemas/NullEnum'
        priceMinor:
          type: integer
          maximum: 2147483647
          minimum: 0
        previousPriceMinor:
          type: integer
          readOnly: true
          nullable: true
        currency:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          readOnly: true
          nullable: true
        isDrop:
          type: boolean
        dropStartsAt:
          type: string
          format: date-time
          nullable: true
        description:
          type: string
        barcode:
          type: string
          description: GTIN, zero-padded to 14 digits.
          maxLength: 14
        store:
          $ref: '#/components/schemas/Store'
        variants:
          type: array
          items:
            $ref: '#/components/schemas/Variant'
        cutoutUrl:
          type: string
          readOnly: true
          nullable: true
        imageUrls:
          type: array
          items:
            type: string
          readOnly: true
      required:
      - barcode
      - brand
      - category
      - colour
      - currency
      - cutoutUrl
      - description
      - dropStartsAt
      - gender
      - id
      - imageUrls
      - isDrop
      - previousPriceMinor
      - priceMinor
      - season
      - store
      - storeId
      - thumbnailUrl
      - title
      - variants
    ProductSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        storeId:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          maxLength: 120
        brand:
          type: string
          maxLength: 80
        category:
          $ref: '#/components/schemas/Category'
        gender:
          $ref: '#/components/schemas/Gender'
        season:
          $ref: '#/components/schemas/Season'
        colour:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/Colour'
          - $ref: '#/components/schemas/BlankEnum'
          - $ref: '#/components/schemas/NullEnum'
        priceMinor:
          type: integer
          maximum: 2147483647
          minimum: 0
        previousPriceMinor:
          type: integer
          readOnly: true
          nullable: true
        currency:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          readOnly: true
          nullable: true
        isDrop:
          type: boolean
        dropStartsAt:
          type: string
          format: date-time
          nullable: true
      required:
      - brand
      - category
      - colour
      - currency
      - dropStartsAt
      - gender
      - id
      - isDrop
      - previousPriceMinor
      - priceMinor
      - season
      - storeId
      - thumbnailUrl
      - title
    Season:
      enum:
      - spring
      - summer
      - autumn
      - winter
      - all
      type: string
    Session:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/Me'
      required:
      - token
      - user
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    SocketEvents:
      type: object
      properties:
        notification:new:
          $ref: '#/components/schemas/Notification'
        push:message:
          $ref: '#/components/schemas/Notification'
      required:
      - notification:new
      - push:message
    Store:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 80
        verified:
          type: boolean
        returnDays:
          type: integer
          maximum: 32767
          minimum: 0
      required:
      - id
      - name
      - returnDays
      - verified
    Style:
      enum:
      - minimalist
      - streetwear
      - boho
      - sporty
      - classic
      - romantic
      type: string
    UploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        type:
          allOf:
          - $ref: '#/components/schemas/MediaType'
          default: photo
      required:
      - file
    UserSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        handle:
          type: string
          maxLength: 24
        displayName:
          type: string
          maxLength: 60
        avatarMediaUrl:
          type: string
          readOnly: true
          nullable: true
      required:
      - avatarMediaUrl
      - displayName
      - handle
      - id
    Variant:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        size:
          type: string
          maxLength: 20
        stock:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - id
      - size
      - stock
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    Visibility:
      enum:
      - public
      - followers
      - private
      type: string
    ErrorBody:
      type: object
      properties:
        code:
          type: string
          description: Stable identifier for programs.
        message:
          type: string
          description: Text for the user.
        fields:
          type: object
          additionalProperties:
            type: string
          description: Message per invalid field, by dotted path.
      required:
      - code
      - message
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'
