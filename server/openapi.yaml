openapi: 3.0.3
info:
  title: Twirl API
  version: 1.0.0
paths:
  /alerts:
    get:
      operationId: listAlerts
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: kind
        schema:
          type: string
          enum:
          - back_in_stock
          - drop
          - price_drop
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: productId
        schema:
          type: string
          format: uuid
      tags:
      - alerts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAlertList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: setAlert
      tags:
      - alerts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlertRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Alert'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /attributions:
    post:
      operationId: recordAttribution
      tags:
      - cart
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AttributionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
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
  /avatars:
    get:
      operationId: listAvatars
      tags:
      - avatars
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Avatar'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createAvatar
      tags:
      - avatars
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AvatarCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Avatar'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /avatars/{id}:
    get:
      operationId: getAvatar
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - avatars
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Avatar'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: renameAvatar
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - avatars
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAvatarRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Avatar'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteAvatar
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - avatars
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /avatars/{id}/framed-photo:
    get:
      operationId: getAvatarFramedPhoto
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
      - avatars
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
  /avatars/{id}/photo:
    get:
      operationId: getAvatarPhoto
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
      - avatars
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
  /brands:
    get:
      operationId: listBrands
      parameters:
      - in: query
        name: query
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - search
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BrandList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /cart:
    get:
      operationId: getCart
      tags:
      - cart
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Cart'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: setCartLine
      tags:
      - cart
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CartEditRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Cart'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /checkout:
    post:
      operationId: startCheckout
      tags:
      - checkout
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartCheckoutRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StartedCheckout'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /checkout/{id}/close:
    post:
      operationId: closeCheckout
      description: Expire the payment page unless it was paid, and return the final
        status.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - checkout
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Checkout'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /checkout/address:
    get:
      operationId: getRememberedAddress
      tags:
      - checkout
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RememberedAddress'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /drops:
    get:
      operationId: listDrops
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - products
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedProductList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /earnings:
    get:
      operationId: getBalance
      tags:
      - earnings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Balance'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /earnings/commissions:
    get:
      operationId: listCommissions
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - earnings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCommissionList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /earnings/withdrawals:
    get:
      operationId: listWithdrawals
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - earnings
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWithdrawalList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: requestWithdrawal
      tags:
      - earnings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewWithdrawalRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Withdrawal'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /feed:
    get:
      operationId: getFeed
      description: A page of looks. A cursor that has been idle for 30 minutes answers
        410.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          pattern: ^[0-9a-f]{32}-[0-9]{1,7}$
        description: Continues the ranking that returned it, with its filters.
      - in: query
        name: hashtag
        schema:
          type: string
          minLength: 1
          maxLength: 30
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 12
      - in: query
        name: occasion
        schema:
          enum:
          - everyday
          - work
          - weekend
          - date
          - party
          - wedding
          - holiday
          - workout
          type: string
          minLength: 1
      - in: query
        name: priceBand
        schema:
          enum:
          - under_50
          - from_50_to_100
          - from_100_to_200
          - over_200
          type: string
          minLength: 1
      - in: query
        name: sort
        schema:
          enum:
          - for_you
          - trending
          - newest
          - most_tried_on
          type: string
          default: for_you
          minLength: 1
      - in: query
        name: style
        schema:
          enum:
          - minimalist
          - streetwear
          - boho
          - sporty
          - classic
          - romantic
          type: string
          minLength: 1
      tags:
      - feed
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedPage'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /folder-items:
    get:
      operationId: listSavedItems
      description: The items in the user's folders that refer to one look, product
        or garment.
      parameters:
      - in: query
        name: refId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - folders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SavedItem'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /folder-items/{id}:
    get:
      operationId: getFolderItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - folders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FolderItem'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: removeFolderItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - folders
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /folder-items/{id}/comments:
    get:
      operationId: listFolderComments
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - folders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCommentList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createFolderComment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - folders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /folder-items/{id}/comments/{comment_id}:
    put:
      operationId: updateFolderComment
      parameters:
      - in: path
        name: commentId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - folders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentUpdateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteFolderComment
      parameters:
      - in: path
        name: commentId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - folders
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /folder-items/{id}/image:
    get:
      operationId: getFolderItemImage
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
      - folders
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
  /folder-items/{id}/vote:
    put:
      operationId: setVote
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - folders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VoteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FolderItem'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /folders:
    get:
      operationId: listFolders
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - folders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFolderList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createFolder
      tags:
      - folders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FolderRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Folder'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /folders/{id}:
    get:
      operationId: getFolder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - folders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Folder'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: renameFolder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - folders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FolderRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Folder'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteFolder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - folders
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /folders/{id}/invite:
    put:
      operationId: createFolderInvite
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - folders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Folder'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: revokeFolderInvite
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - folders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Folder'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /folders/{id}/items:
    get:
      operationId: listFolderItems
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: sort
        schema:
          enum:
          - newest
          - top_voted
          type: string
          default: newest
          minLength: 1
      tags:
      - folders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFolderItemList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: addFolderItem
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - folders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FolderItemCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FolderItem'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /folders/{id}/members/{user_id}:
    delete:
      operationId: removeFolderMember
      description: Leave the folder, or as its owner remove a member and revoke the
        invite link.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - folders
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /hashtags:
    get:
      operationId: listHashtags
      description: The hashtags of public looks, most used first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: prefix
        schema:
          type: string
          minLength: 1
          maxLength: 30
      tags:
      - looks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedHashtagList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /invites/{code}:
    get:
      operationId: getInvite
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - folders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FolderInvite'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: acceptInvite
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - folders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Folder'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /look-media/{id}:
    get:
      operationId: getLookMedia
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
      - looks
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
  /looks:
    post:
      operationId: createLook
      description: Post a look. It is `pending`, and visible only to its author, until
        its media pass the content check.
      tags:
      - looks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LookCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Look'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /looks/{id}:
    get:
      operationId: getLook
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - looks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Look'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateLook
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - looks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedLookUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Look'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteLook
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - looks
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /looks/{id}/comments:
    get:
      operationId: listLookComments
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - looks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCommentList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createLookComment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - looks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /looks/{id}/comments/{comment_id}:
    put:
      operationId: updateLookComment
      parameters:
      - in: path
        name: commentId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - looks
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentUpdateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteLookComment
      description: Delete one's own comment, or any comment on one's own look.
      parameters:
      - in: path
        name: commentId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - looks
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /looks/{id}/like:
    put:
      operationId: likeLook
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - looks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LikeCount'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: unlikeLook
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - looks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LikeCount'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /looks/{id}/not-interested:
    put:
      operationId: dismissLook
      description: Remove a look from the user's feeds, and lower their affinity for
        its style.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - feed
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: undoLookDismissal
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - feed
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /looks/{id}/preview:
    get:
      operationId: getLookPreview
      description: The cover of a public look, for link previews. With `size=list`
        it is an image for a video too.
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
      - looks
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
  /me/blocks:
    get:
      operationId: listBlockedUsers
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUserSummaryList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/blocks/{handle}:
    put:
      operationId: blockUser
      parameters:
      - in: path
        name: handle
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.]+$
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: unblockUser
      parameters:
      - in: path
        name: handle
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.]+$
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me/deletion:
    get:
      operationId: getDeletionSummary
      tags:
      - privacy
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: deleteAccount
      tags:
      - privacy
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeletionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me/export:
    get:
      operationId: getDataExport
      tags:
      - privacy
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataExport'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: requestDataExport
      tags:
      - privacy
      security:
      - tokenAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataExport'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/export/{id}/archive:
    get:
      operationId: getDataExportArchive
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
      - privacy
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
  /me/follow-requests:
    get:
      operationId: listFollowRequests
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUserListItemList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /me/followers/{handle}:
    put:
      operationId: approveFollower
      parameters:
      - in: path
        name: handle
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.]+$
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: removeFollower
      description: Remove a follower, or decline a follow request.
      parameters:
      - in: path
        name: handle
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.]+$
        required: true
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /me/photo-consent:
    put:
      operationId: givePhotoConsent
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
    delete:
      operationId: withdrawPhotoConsent
      description: Withdraw the consent, which deletes every avatar and try-on result.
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
  /notifications:
    get:
      operationId: listNotifications
      parameters:
      - in: query
        name: after
        schema:
          type: string
          format: date-time
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: kind
        schema:
          type: array
          items:
            type: string
            enum:
            - account
            - back_in_stock
            - drop
            - earnings
            - folder
            - order
            - price_drop
            - social
        explode: true
        style: form
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: unread
        schema:
          type: boolean
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /notifications/push-token:
    put:
      operationId: registerPushToken
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: unregisterPushToken
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkReadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /notifications/unread-count:
    get:
      operationId: getUnreadNotificationCount
      tags:
      - notifications
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /orders:
    get:
      operationId: listOrders
      parameters:
      - in: query
        name: checkoutId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOrderList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /orders/{id}:
    get:
      operationId: getOrder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /orders/{id}/cancel:
    post:
      operationId: cancelOrder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /orders/{id}/return:
    post:
      operationId: requestReturn
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartReturnRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /outfits:
    get:
      operationId: listOutfits
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - outfits
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOutfitList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createOutfit
      tags:
      - outfits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OutfitCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Outfit'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /outfits/{id}:
    patch:
      operationId: updateOutfit
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - outfits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOutfitUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Outfit'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteOutfit
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - outfits
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /outfits/{id}/wear:
    put:
      operationId: setOutfitWorn
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - outfits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WearRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WearChange'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /plans:
    get:
      operationId: listPlans
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPlanList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createPlan
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlanCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /plans/{id}:
    patch:
      operationId: updatePlan
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPlanUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deletePlan
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /plans/{id}/packing:
    put:
      operationId: setItemPacked
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PackedItemRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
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
      - in: query
        name: sort
        schema:
          enum:
          - recommended
          - newest
          - price_low
          - price_high
          type: string
          default: recommended
          minLength: 1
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
  /reports:
    post:
      operationId: createReport
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /search:
    get:
      operationId: listSearchResults
      description: The best matches of one `type`.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: query
        schema:
          type: string
          minLength: 2
          maxLength: 100
        required: true
      - in: query
        name: type
        schema:
          enum:
          - users
          - looks
          - products
          - hashtags
          type: string
          minLength: 1
        required: true
      tags:
      - search
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSearchResultList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /store/orders:
    get:
      operationId: listStoreOrders
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: status
        schema:
          type: string
          enum:
          - cancelled
          - delivered
          - paid
          - pending_payment
          - refunded
          - return_requested
          - returned
          - shipped
      - in: query
        name: updatedAfter
        schema:
          type: string
          format: date-time
      tags:
      - store
      security:
      - storeKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStoreOrderList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /store/orders/{id}:
    get:
      operationId: getStoreOrder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - store
      security:
      - storeKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoreOrder'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /store/orders/{id}/cancel:
    post:
      operationId: cancelStoreOrder
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - store
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StoreNoteRequest'
        required: true
      security:
      - storeKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoreOrder'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /store/orders/{id}/return/confirm:
    post:
      operationId: confirmStoreReturn
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - store
      security:
      - storeKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoreOrder'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /store/orders/{id}/return/reject:
    post:
      operationId: rejectStoreReturn
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - store
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StoreNoteRequest'
        required: true
      security:
      - storeKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoreOrder'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /store/orders/{id}/tracking:
    post:
      operationId: addStoreTrackingEvent
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - store
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShipmentEventRequest'
        required: true
      security:
      - storeKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoreOrder'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /store/products:
    get:
      operationId: listStoreProducts
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: sku
        schema:
          type: string
      tags:
      - store
      security:
      - storeKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStoreProductList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: importStoreProducts
      tags:
      - store
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProductFeedRequest'
        required: true
      security:
      - storeKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /store/products/csv:
    post:
      operationId: importStoreProductsCsv
      tags:
      - store
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CsvFeedRequest'
        required: true
      security:
      - storeKey: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportSummary'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /tryon:
    get:
      operationId: listTryOnJobs
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: status
        schema:
          type: string
          enum:
          - blocked
          - done
          - failed
          - queued
          - running
      tags:
      - tryon
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTryOnJobList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createTryOnJob
      tags:
      - tryon
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TryOnCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TryOnJob'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /tryon/{id}:
    get:
      operationId: getTryOnJob
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tryon
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TryOnJob'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteTryOnJob
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tryon
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /tryon/{id}/result:
    get:
      operationId: getTryOnResult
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
      - tryon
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
  /tryon/{id}/upload:
    post:
      operationId: copyTryOnResultToUpload
      description: Copy a result of the user's own avatar to a new upload, which a
        look can claim.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tryon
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
  /tryon/quota:
    get:
      operationId: getTryOnQuota
      tags:
      - tryon
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TryOnQuota'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /users/{handle}:
    get:
      operationId: getProfile
      parameters:
      - in: path
        name: handle
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.]+$
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /users/{handle}/follow:
    put:
      operationId: followUser
      parameters:
      - in: path
        name: handle
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.]+$
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: unfollowUser
      parameters:
      - in: path
        name: handle
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.]+$
        required: true
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /users/{handle}/followers:
    get:
      operationId: listFollowers
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: handle
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.]+$
        required: true
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUserListItemList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /users/{handle}/following:
    get:
      operationId: listFollowing
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: handle
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.]+$
        required: true
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - users
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUserListItemList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /users/{handle}/look-count:
    get:
      operationId: countUserLooks
      parameters:
      - in: path
        name: handle
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.]+$
        required: true
      tags:
      - looks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LookCount'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /users/{handle}/looks:
    get:
      operationId: listUserLooks
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: handle
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.]+$
        required: true
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - looks
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLookCardList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /users/{handle}/wardrobe:
    get:
      operationId: listUserGarments
      description: Another user's wardrobe. It answers 404 unless their wardrobe visibility
        admits the viewer.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: handle
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.]+$
        required: true
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - wardrobe
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedGarmentSummaryList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /wardrobe:
    get:
      operationId: listGarments
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - wardrobe
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedGarmentList'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createGarment
      tags:
      - wardrobe
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GarmentCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Garment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /wardrobe/{id}:
    get:
      operationId: getGarment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - wardrobe
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Garment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    patch:
      operationId: updateGarment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - wardrobe
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedGarmentUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Garment'
          description: ''
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteGarment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - wardrobe
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          $ref: '#/components/responses/Error'
  /wardrobe/{id}/image:
    get:
      operationId: getGarmentImage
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
      - wardrobe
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
  /wardrobe/photos:
    post:
      operationId: createGarmentPhoto
      tags:
      - wardrobe
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GarmentPhotoCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GarmentPhoto'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /wardrobe/photos/{id}:
    get:
      operationId: getGarmentPhoto
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - wardrobe
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GarmentPhoto'
          description: ''
        default:
          $ref: '#/components/responses/Error'
  /wardrobe/photos/{id}/cutout:
    get:
      operationId: getGarmentPhotoCutout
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
      - wardrobe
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
    AccountDeletionRequest:
      type: object
      properties:
        handle:
          type: string
          minLength: 1
          description: The account's own handle, as confirmation.
      required:
      - handle
    Address:
      type: object
      properties:
        name:
          type: string
          maxLength: 80
        street:
          type: string
          maxLength: 120
        unit:
          type: string
          default: ''
          description: Flat, floor or company.
          maxLength: 120
        postcode:
          type: string
          maxLength: 12
          minLength: 3
        city:
          type: string
          maxLength: 80
        country:
          $ref: '#/components/schemas/DeliveryCountry'
      required:
      - city
      - country
      - name
      - postcode
      - street
      - unit
    AddressRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        street:
          type: string
          minLength: 1
          maxLength: 120
        unit:
          type: string
          default: ''
          description: Flat, floor or company.
          maxLength: 120
        postcode:
          type: string
          minLength: 3
          maxLength: 12
        city:
          type: string
          minLength: 1
          maxLength: 80
        country:
          $ref: '#/components/schemas/DeliveryCountry'
      required:
      - city
      - country
      - name
      - postcode
      - street
    Alert:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          $ref: '#/components/schemas/AlertKind'
        productId:
          type: string
          format: uuid
        variantId:
          type: string
          format: uuid
          nullable: true
          description: Back in stock only; null is any size.
        active:
          type: boolean
          default: true
        product:
          allOf:
          - $ref: '#/components/schemas/ProductSummary'
          readOnly: true
        size:
          type: string
          readOnly: true
          nullable: true
      required:
      - active
      - id
      - kind
      - product
      - productId
      - size
      - variantId
    AlertKind:
      enum:
      - price_drop
      - back_in_stock
      - drop
      type: string
    AlertRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/AlertKind'
        productId:
          type: string
          format: uuid
        variantId:
          type: string
          format: uuid
          nullable: true
          description: Back in stock only; null is any size.
        active:
          type: boolean
          default: true
      required:
      - kind
      - productId
    AttributionRequest:
      type: object
      properties:
        lookId:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
      required:
      - lookId
      - productId
    Avatar:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 40
        isSelf:
          type: boolean
          readOnly: true
        consentGiven:
          type: boolean
          readOnly: true
        status:
          allOf:
          - $ref: '#/components/schemas/AvatarStatus'
          readOnly: true
        rejectionReason:
          allOf:
          - $ref: '#/components/schemas/RejectionReason'
          readOnly: true
          nullable: true
        rejectionMessage:
          type: string
          nullable: true
          readOnly: true
        photoUrl:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          readOnly: true
        framedPhotoUrl:
          type: string
          readOnly: true
          nullable: true
          description: 3:4, aligned with its results.
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - consentGiven
      - createdAt
      - framedPhotoUrl
      - id
      - isSelf
      - name
      - photoUrl
      - rejectionMessage
      - rejectionReason
      - status
      - thumbnailUrl
    AvatarCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        mediaId:
          type: string
          format: uuid
          description: An id from POST /media.
        isSelf:
          type: boolean
        consentGiven:
          type: boolean
      required:
      - isSelf
      - mediaId
      - name
    AvatarStatus:
      enum:
      - pending
      - ready
      - rejected
      type: string
    Background:
      enum:
      - studio
      - gallery
      - loft
      - terrace
      - beach
      type: string
    Balance:
      type: object
      properties:
        pendingMinor:
          type: integer
        availableMinor:
          type: integer
        withdrawnMinor:
          type: integer
          description: Requested and paid withdrawals.
        minWithdrawalMinor:
          type: integer
          readOnly: true
      required:
      - availableMinor
      - minWithdrawalMinor
      - pendingMinor
      - withdrawnMinor
    BrandList:
      type: object
      properties:
        brands:
          type: array
          items:
            type: string
      required:
      - brands
    Cart:
      type: object
      properties:
        lines:
          type: array
          items:
            $ref: '#/components/schemas/CartLine'
      required:
      - lines
    CartEditRequest:
      type: object
      properties:
        variantId:
          type: string
          format: uuid
        qty:
          type: integer
          maximum: 10
          minimum: 0
          description: The line's new quantity. Zero removes it.
      required:
      - qty
      - variantId
    CartLine:
      type: object
      properties:
        variantId:
          type: string
          format: uuid
        size:
          type: string
        qty:
          type: integer
        stock:
          type: integer
          description: Without the units that other shoppers are paying for.
        isAvailable:
          type: boolean
          description: False once the product has left the shop.
        product:
          $ref: '#/components/schemas/ProductSummary'
        store:
          $ref: '#/components/schemas/Store'
      required:
      - isAvailable
      - product
      - qty
      - size
      - stock
      - store
      - variantId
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
    Checkout:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          $ref: '#/components/schemas/CheckoutStatus'
        totalMinor:
          type: integer
          maximum: 2147483647
          minimum: 0
        declineMessage:
          type: string
      required:
      - declineMessage
      - id
      - status
      - totalMinor
    CheckoutStatus:
      enum:
      - open
      - paid
      - expired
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
    Comment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/UserSummary'
        body:
          type: string
        isEdited:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - author
      - body
      - createdAt
      - id
      - isEdited
    CommentCreateRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 500
        id:
          type: string
          format: uuid
          description: Client-generated, so that a retry adds no second comment.
      required:
      - body
    CommentUpdateRequest:
      type: object
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - body
    Commission:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        orderId:
          type: string
          format: uuid
        lookId:
          type: string
          format: uuid
          nullable: true
        product:
          $ref: '#/components/schemas/ProductSummary'
        saleMinor:
          type: integer
        amountMinor:
          type: integer
          maximum: 2147483647
          minimum: 0
        status:
          $ref: '#/components/schemas/CommissionStatus'
        availableAt:
          type: string
          format: date-time
          nullable: true
          description: Null until the order is delivered.
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - amountMinor
      - availableAt
      - createdAt
      - id
      - lookId
      - orderId
      - product
      - saleMinor
      - status
    CommissionStatus:
      enum:
      - pending
      - available
      - reversed
      type: string
    CsvFeedRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    DataExport:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          $ref: '#/components/schemas/DataExportStatus'
        downloadUrl:
          type: string
          readOnly: true
          nullable: true
        byteCount:
          type: integer
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        expiresAt:
          type: string
          format: date-time
      required:
      - byteCount
      - createdAt
      - downloadUrl
      - expiresAt
      - id
      - status
    DataExportStatus:
      enum:
      - preparing
      - ready
      - failed
      type: string
    DeletionSummary:
      type: object
      properties:
        openOrders:
          type: array
          items:
            $ref: '#/components/schemas/Order'
        pendingMinor:
          type: integer
        availableMinor:
          type: integer
      required:
      - availableMinor
      - openOrders
      - pendingMinor
    DeliveryCountry:
      enum:
      - AT
      - BE
      - BG
      - HR
      - CY
      - CZ
      - DK
      - EE
      - FI
      - FR
      - DE
      - GR
      - HU
      - IE
      - IT
      - LV
      - LT
      - LU
      - MT
      - NL
      - PL
      - PT
      - RO
      - SK
      - SI
      - ES
      - SE
      type: string
    DetectionFailure:
      enum:
      - no_garment
      - flagged_content
      - processing_error
      type: string
    DetectionStatus:
      enum:
      - pending
      - ready
      - rejected
      type: string
    FeedPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LookCard'
        nextCursor:
          type: string
          nullable: true
          pattern: ^[0-9a-f]{32}-[0-9]{1,7}$
      required:
      - nextCursor
      - results
    FeedProductRequest:
      type: object
      description: A new product needs title, brand, category, gender, season, priceMinor
        and variants. Omitted fields are kept.
      properties:
        sku:
          type: string
          minLength: 1
          description: The store's own identifier.
          maxLength: 64
        title:
          type: string
          minLength: 1
          maxLength: 120
        brand:
          type: string
          minLength: 1
          maxLength: 80
        category:
          $ref: '#/components/schemas/Category'
        gender:
          $ref: '#/components/schemas/Gender'
        season:
          $ref: '#/components/schemas/Season'
        priceMinor:
          type: integer
          maximum: 9999999
          minimum: 50
        variants:
          type: array
          items:
            $ref: '#/components/schemas/FeedVariantRequest'
        description:
          type: string
          maxLength: 5000
        colour:
          allOf:
          - $ref: '#/components/schemas/Colour'
          nullable: true
        barcode:
          type: string
          maxLength: 40
        imageUrls:
          type: array
          items:
            type: string
            minLength: 1
            format: uri
            maxLength: 2000
          maxItems: 10
        isActive:
          type: boolean
        dropStartsAt:
          type: string
          format: date-time
          nullable: true
          description: Makes the product a drop.
        tryonOverrides:
          type: object
          additionalProperties:
            type: string
            minLength: 1
      required:
      - sku
    FeedVariantRequest:
      type: object
      properties:
        size:
          type: string
          minLength: 1
          maxLength: 20
        stock:
          type: integer
          maximum: 1000000
          minimum: 0
      required:
      - size
      - stock
    Folder:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        ownerId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 60
        shared:
          type: boolean
          readOnly: true
        inviteCode:
          type: string
          readOnly: true
          nullable: true
        itemCount:
          type: integer
          readOnly: true
        previews:
          type: array
          items:
            $ref: '#/components/schemas/FolderPreview'
          readOnly: true
        members:
          type: array
          items:
            $ref: '#/components/schemas/FolderMember'
          readOnly: true
      required:
      - id
      - inviteCode
      - itemCount
      - members
      - name
      - ownerId
      - previews
      - shared
    FolderInvite:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 60
        owner:
          $ref: '#/components/schemas/UserSummary'
        memberCount:
          type: integer
        isMember:
          type: boolean
      required:
      - id
      - isMember
      - memberCount
      - name
      - owner
    FolderItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        folderId:
          type: string
          format: uuid
          readOnly: true
        upVotes:
          type: integer
        downVotes:
          type: integer
        refType:
          $ref: '#/components/schemas/FolderRefType'
        refId:
          type: string
          format: uuid
        title:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          nullable: true
          readOnly: true
        product:
          allOf:
          - $ref: '#/components/schemas/ProductSummary'
          nullable: true
        addedBy:
          allOf:
          - $ref: '#/components/schemas/UserSummary'
          nullable: true
        myVote:
          type: integer
          description: 1, -1, or 0 without a vote.
        commentCount:
          type: integer
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - addedBy
      - commentCount
      - createdAt
      - downVotes
      - folderId
      - id
      - myVote
      - product
      - refId
      - refType
      - thumbnailUrl
      - title
      - upVotes
    FolderItemCreateRequest:
      type: object
      properties:
        refId:
          type: string
          format: uuid
        refType:
          $ref: '#/components/schemas/FolderRefType'
      required:
      - refId
      - refType
    FolderMember:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        role:
          $ref: '#/components/schemas/FolderRole'
      required:
      - role
      - user
    FolderMemberRequest:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/UserSummaryRequest'
        role:
          $ref: '#/components/schemas/FolderRole'
      required:
      - role
      - user
    FolderPreview:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        refType:
          $ref: '#/components/schemas/FolderRefType'
        thumbnailUrl:
          type: string
          nullable: true
          readOnly: true
      required:
      - id
      - refType
      - thumbnailUrl
    FolderPreviewRequest:
      type: object
      properties:
        refType:
          $ref: '#/components/schemas/FolderRefType'
      required:
      - refType
    FolderRefType:
      enum:
      - look
      - product
      - garment
      type: string
    FolderRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - name
    FolderRole:
      enum:
      - owner
      - member
      type: string
    FolderUpdate:
      type: object
      properties:
        id:
          type: string
          format: uuid
      required:
      - id
    FollowStatus:
      enum:
      - none
      - requested
      - following
      type: string
    Garment:
      type: object
      description: The fields that a viewer other than the owner can see.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        productId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        title:
          type: string
        brand:
          type: string
          maxLength: 80
        category:
          $ref: '#/components/schemas/Category'
        colour:
          allOf:
          - $ref: '#/components/schemas/Colour'
          nullable: true
        season:
          allOf:
          - $ref: '#/components/schemas/Season'
          nullable: true
        photoUrl:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          readOnly: true
        name:
          type: string
          maxLength: 120
        source:
          $ref: '#/components/schemas/GarmentSource'
        priceMinor:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        tags:
          type: array
          items:
            type: string
            maxLength: 30
        wearCount:
          type: integer
          maximum: 2147483647
          minimum: 0
        lastWornAt:
          type: string
          format: date
          nullable: true
        isDetecting:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - brand
      - category
      - colour
      - createdAt
      - id
      - isDetecting
      - lastWornAt
      - name
      - photoUrl
      - priceMinor
      - productId
      - season
      - source
      - tags
      - thumbnailUrl
      - title
      - wearCount
    GarmentCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        productId:
          type: string
          format: uuid
        photoId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        brand:
          type: string
          maxLength: 80
        category:
          $ref: '#/components/schemas/Category'
        colour:
          allOf:
          - $ref: '#/components/schemas/Colour'
          nullable: true
        season:
          allOf:
          - $ref: '#/components/schemas/Season'
          nullable: true
        priceMinor:
          type: integer
          maximum: 100000000
          minimum: 0
          nullable: true
        tags:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 30
          maxItems: 20
      required:
      - category
      - id
    GarmentPhoto:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          $ref: '#/components/schemas/DetectionStatus'
        isDetecting:
          type: boolean
          description: Whether the app shows progress. An older pending photo is still
            detected once a worker is available.
          readOnly: true
        reason:
          allOf:
          - $ref: '#/components/schemas/DetectionFailure'
          nullable: true
        cutoutUrl:
          type: string
          readOnly: true
          nullable: true
        thumbnailUrl:
          type: string
          readOnly: true
          nullable: true
        category:
          allOf:
          - $ref: '#/components/schemas/Category'
          nullable: true
        colour:
          allOf:
          - $ref: '#/components/schemas/Colour'
          nullable: true
        season:
          allOf:
          - $ref: '#/components/schemas/Season'
          nullable: true
        brand:
          type: string
          maxLength: 80
      required:
      - brand
      - category
      - colour
      - cutoutUrl
      - id
      - isDetecting
      - reason
      - season
      - status
      - thumbnailUrl
    GarmentPhotoCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        mediaId:
          type: string
          format: uuid
      required:
      - id
      - mediaId
    GarmentSource:
      enum:
      - photo
      - barcode
      - purchase
      type: string
    GarmentSummary:
      type: object
      description: The fields that a viewer other than the owner can see.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        productId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        title:
          type: string
        brand:
          type: string
          maxLength: 80
        category:
          $ref: '#/components/schemas/Category'
        colour:
          allOf:
          - $ref: '#/components/schemas/Colour'
          nullable: true
        season:
          allOf:
          - $ref: '#/components/schemas/Season'
          nullable: true
        photoUrl:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          readOnly: true
      required:
      - brand
      - category
      - colour
      - id
      - photoUrl
      - productId
      - season
      - thumbnailUrl
      - title
    Gender:
      enum:
      - women
      - men
      - unisex
      - kids
      type: string
    Hashtag:
      type: object
      properties:
        name:
          type: string
          maxLength: 30
        lookCount:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
          description: The number of public looks that carry it.
      required:
      - lookCount
      - name
    ImportSummary:
      type: object
      properties:
        createdCount:
          type: integer
        updatedCount:
          type: integer
        variantCount:
          type: integer
      required:
      - createdCount
      - updatedCount
      - variantCount
    ItemRefRequest:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/OutfitItemType'
        id:
          type: string
          format: uuid
        x:
          type: number
          format: double
          maximum: 1
          minimum: 0
          default: 0.5
        y:
          type: number
          format: double
          maximum: 1
          minimum: 0
          default: 0.5
        size:
          type: number
          format: double
          maximum: 1.5
          minimum: 0.1
          default: 0.5
        rotation:
          type: number
          format: double
          maximum: 360
          minimum: -360
          default: 0.0
      required:
      - id
      - type
    Lighting:
      enum:
      - soft
      - daylight
      - golden
      - dramatic
      type: string
    LikeCount:
      type: object
      properties:
        likeCount:
          type: integer
          readOnly: true
      required:
      - likeCount
    Look:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        author:
          $ref: '#/components/schemas/UserSummary'
        caption:
          type: string
          readOnly: true
        style:
          allOf:
          - $ref: '#/components/schemas/Style'
          readOnly: true
          nullable: true
        status:
          allOf:
          - $ref: '#/components/schemas/LookStatus'
          readOnly: true
        visibility:
          allOf:
          - $ref: '#/components/schemas/Visibility'
          readOnly: true
        mediaType:
          allOf:
          - $ref: '#/components/schemas/MediaType'
          readOnly: true
        mediaCount:
          type: integer
          readOnly: true
        cover:
          $ref: '#/components/schemas/LookCover'
        itemCount:
          type: integer
          description: The number of distinct tagged products.
        tryOnCount:
          type: integer
          readOnly: true
        likeCount:
          type: integer
          readOnly: true
        isLiked:
          type: boolean
        createdAt:
          type: string
          format: date-time
          readOnly: true
        hashtags:
          type: array
          items:
            type: string
            maxLength: 30
          readOnly: true
        occasion:
          allOf:
          - $ref: '#/components/schemas/Occasion'
          readOnly: true
          nullable: true
        media:
          type: array
          items:
            $ref: '#/components/schemas/LookMedia'
        tags:
          type: array
          items:
            $ref: '#/components/schemas/Tag'
        commentCount:
          type: integer
      required:
      - author
      - caption
      - commentCount
      - cover
      - createdAt
      - hashtags
      - id
      - isLiked
      - itemCount
      - likeCount
      - media
      - mediaCount
      - mediaType
      - occasion
      - status
      - style
      - tags
      - tryOnCount
      - visibility
    LookCard:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        author:
          $ref: '#/components/schemas/UserSummary'
        caption:
          type: string
          readOnly: true
        style:
          allOf:
          - $ref: '#/components/schemas/Style'
          readOnly: true
          nullable: true
        status:
          allOf:
          - $ref: '#/components/schemas/LookStatus'
          readOnly: true
        visibility:
          allOf:
          - $ref: '#/components/schemas/Visibility'
          readOnly: true
        mediaType:
          allOf:
          - $ref: '#/components/schemas/MediaType'
          readOnly: true
        mediaCount:
          type: integer
          readOnly: true
        cover:
          $ref: '#/components/schemas/LookCover'
        itemCount:
          type: integer
          description: The number of distinct tagged products.
        tryOnCount:
          type: integer
          readOnly: true
        likeCount:
          type: integer
          readOnly: true
        isLiked:
          type: boolean
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - author
      - caption
      - cover
      - createdAt
      - id
      - isLiked
      - itemCount
      - likeCount
      - mediaCount
      - mediaType
      - status
      - style
      - tryOnCount
      - visibility
    LookCount:
      type: object
      properties:
        lookCount:
          type: integer
      required:
      - lookCount
    LookCover:
      type: object
      properties:
        url:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          readOnly: true
        width:
          type: integer
        height:
          type: integer
        isAiGenerated:
          type: boolean
      required:
      - height
      - isAiGenerated
      - thumbnailUrl
      - url
      - width
    LookCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Client-generated, so that a retry posts no second look.
        mediaType:
          $ref: '#/components/schemas/MediaType'
        mediaIds:
          type: array
          items:
            type: string
            format: uuid
          description: Ids from POST /media, cover first.
          maxItems: 10
          minItems: 1
        caption:
          type: string
          maxLength: 1000
        hashtags:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 30
          maxItems: 10
        occasion:
          allOf:
          - $ref: '#/components/schemas/Occasion'
          nullable: true
        style:
          allOf:
          - $ref: '#/components/schemas/Style'
          nullable: true
        visibility:
          $ref: '#/components/schemas/Visibility'
        tags:
          type: array
          items:
            $ref: '#/components/schemas/TagInputRequest'
          maxItems: 30
      required:
      - mediaIds
    LookMedia:
      type: object
      properties:
        url:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          readOnly: true
        width:
          type: integer
        height:
          type: integer
        isAiGenerated:
          type: boolean
      required:
      - height
      - isAiGenerated
      - thumbnailUrl
      - url
      - width
    LookStatus:
      enum:
      - pending
      - published
      - rejected
      - failed
      - hidden
      type: string
    MarkReadRequest:
      type: object
      properties:
        until:
          type: string
          format: date-time
          description: The createdAt of the newest notification that the user has
            seen.
      required:
      - until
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
    NewWithdrawalRequest:
      type: object
      properties:
        idempotencyKey:
          type: string
          format: uuid
          description: Repeat it to retry a request safely.
        amountMinor:
          type: integer
          maximum: 100000000
          minimum: 0
        holderName:
          type: string
          minLength: 1
          maxLength: 70
        iban:
          type: string
          minLength: 1
          description: In any case and spacing.
          maxLength: 80
      required:
      - amountMinor
      - holderName
      - iban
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
    Occasion:
      enum:
      - everyday
      - work
      - weekend
      - date
      - party
      - wedding
      - holiday
      - workout
      type: string
    OnboardingStep:
      enum:
      - profile
      - styles
      - brands
      - price
      - avatar
      - done
      type: string
    Order:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: string
        status:
          $ref: '#/components/schemas/OrderStatus'
        totalMinor:
          type: integer
          maximum: 2147483647
          minimum: 0
        address:
          allOf:
          - $ref: '#/components/schemas/Address'
          nullable: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/OrderLine'
        carrier:
          type: string
          maxLength: 60
        trackingNumber:
          type: string
          maxLength: 60
        trackingUrl:
          type: string
        trackingEvents:
          type: array
          items:
            $ref: '#/components/schemas/TrackingEvent'
        returns:
          type: array
          items:
            $ref: '#/components/schemas/OrderReturn'
        createdAt:
          type: string
          format: date-time
          readOnly: true
        paidAt:
          type: string
          format: date-time
          nullable: true
        deliveredAt:
          type: string
          format: date-time
          nullable: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        checkoutId:
          type: string
          format: uuid
          readOnly: true
        store:
          $ref: '#/components/schemas/Store'
        paymentRef:
          type: string
        refundedMinor:
          type: integer
          readOnly: true
        returnDays:
          type: integer
          maximum: 32767
          minimum: 0
          description: The store's terms at the time of purchase.
        returnAddress:
          type: string
        returnDeadline:
          type: string
          format: date-time
          nullable: true
        canRequestReturn:
          type: boolean
          readOnly: true
      required:
      - address
      - canRequestReturn
      - carrier
      - checkoutId
      - createdAt
      - deliveredAt
      - id
      - lines
      - number
      - paidAt
      - paymentRef
      - refundedMinor
      - returnAddress
      - returnDays
      - returnDeadline
      - returns
      - status
      - store
      - totalMinor
      - trackingEvents
      - trackingNumber
      - trackingUrl
      - updatedAt
    OrderLine:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        sku:
          type: string
        title:
          type: string
        size:
          type: string
        qty:
          type: integer
          maximum: 32767
          minimum: 0
        unitPriceMinor:
          type: integer
          maximum: 2147483647
          minimum: 0
        totalMinor:
          type: integer
          readOnly: true
        refundedQty:
          type: integer
          maximum: 32767
          minimum: 0
        product:
          $ref: '#/components/schemas/ProductSummary'
        attributedLookId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
      required:
      - attributedLookId
      - id
      - product
      - qty
      - refundedQty
      - size
      - sku
      - title
      - totalMinor
      - unitPriceMinor
    OrderReturn:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          $ref: '#/components/schemas/ReturnStatus'
        reason:
          $ref: '#/components/schemas/ReturnReason'
        items:
          type: array
          items:
            $ref: '#/components/schemas/ReturnItem'
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - id
      - items
      - reason
      - status
    OrderStatus:
      enum:
      - pending_payment
      - paid
      - shipped
      - delivered
      - return_requested
      - returned
      - refunded
      - cancelled
      type: string
    OrderUpdate:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        checkoutId:
          type: string
          format: uuid
          readOnly: true
        status:
          $ref: '#/components/schemas/OrderStatus'
      required:
      - checkoutId
      - id
      - status
    Outfit:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 60
        itemRefs:
          type: array
          items:
            $ref: '#/components/schemas/OutfitItem'
        planId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        dates:
          type: array
          items:
            type: string
            format: date
        wornDates:
          type: array
          items:
            type: string
            format: date
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - dates
      - id
      - itemRefs
      - name
      - planId
      - wornDates
    OutfitCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 60
        itemRefs:
          type: array
          items:
            $ref: '#/components/schemas/ItemRefRequest'
          maxItems: 20
        planId:
          type: string
          format: uuid
          nullable: true
        dates:
          type: array
          items:
            type: string
            format: date
          maxItems: 1000
      required:
      - id
      - itemRefs
    OutfitItem:
      type: object
      properties:
        type:
          allOf:
          - $ref: '#/components/schemas/OutfitItemType'
          readOnly: true
        id:
          type: string
          format: uuid
          readOnly: true
        x:
          type: number
          format: double
          description: Centre, as a fraction of the canvas width.
        y:
          type: number
          format: double
          description: Centre, as a fraction of the canvas height.
        size:
          type: number
          format: double
          description: Side of the item's square, as a fraction of the canvas width.
        rotation:
          type: number
          format: double
          description: Degrees, clockwise.
        product:
          allOf:
          - $ref: '#/components/schemas/ProductSummary'
          nullable: true
      required:
      - id
      - product
      - rotation
      - size
      - type
      - x
      - y
    OutfitItemType:
      enum:
      - garment
      - product
      type: string
    PackedItemRequest:
      type: object
      properties:
        itemId:
          type: string
          format: uuid
          description: A garment or product in one of the plan's outfits.
        isPacked:
          type: boolean
      required:
      - isPacked
      - itemId
    PaginatedAlertList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedCommentList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedCommissionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Commission'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedFolderItemList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FolderItem'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedFolderList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Folder'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedGarmentList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Garment'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedGarmentSummaryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/GarmentSummary'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedHashtagList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Hashtag'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedLookCardList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LookCard'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedNotificationList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedOrderList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Order'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedOutfitList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Outfit'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedPlanList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Plan'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedProductList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Product'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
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
    PaginatedSearchResultList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/SearchResult'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedStoreOrderList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StoreOrder'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedStoreProductList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/StoreProduct'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedTryOnJobList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TryOnJob'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedUserListItemList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/UserListItem'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedUserSummaryList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/UserSummary'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PaginatedWithdrawalList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Withdrawal'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PatchedAvatarRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
    PatchedGarmentUpdateRequest:
      type: object
      properties:
        photoId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 120
        brand:
          type: string
          maxLength: 80
        category:
          $ref: '#/components/schemas/Category'
        colour:
          allOf:
          - $ref: '#/components/schemas/Colour'
          nullable: true
        season:
          allOf:
          - $ref: '#/components/schemas/Season'
          nullable: true
        priceMinor:
          type: integer
          maximum: 100000000
          minimum: 0
          nullable: true
        tags:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 30
          maxItems: 20
    PatchedLookUpdateRequest:
      type: object
      properties:
        caption:
          type: string
          maxLength: 1000
        hashtags:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 30
          maxItems: 10
        occasion:
          allOf:
          - $ref: '#/components/schemas/Occasion'
          nullable: true
        style:
          allOf:
          - $ref: '#/components/schemas/Style'
          nullable: true
        visibility:
          $ref: '#/components/schemas/Visibility'
        tags:
          type: array
          items:
            $ref: '#/components/schemas/TagInputRequest'
          maxItems: 30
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
    PatchedOutfitUpdateRequest:
      type: object
      properties:
        name:
          type: string
          maxLength: 60
        itemRefs:
          type: array
          items:
            $ref: '#/components/schemas/ItemRefRequest'
          maxItems: 20
        planId:
          type: string
          format: uuid
          nullable: true
        dates:
          type: array
          items:
            type: string
            format: date
          maxItems: 1000
    PatchedPlanUpdateRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/PlanKind'
        title:
          type: string
          minLength: 1
          maxLength: 60
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
    Plan:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          $ref: '#/components/schemas/PlanKind'
        title:
          type: string
          maxLength: 60
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        packedItemIds:
          type: array
          items:
            type: string
            format: uuid
      required:
      - endDate
      - id
      - kind
      - packedItemIds
      - startDate
      - title
    PlanCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/PlanKind'
        title:
          type: string
          minLength: 1
          maxLength: 60
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
      required:
      - endDate
      - id
      - kind
      - startDate
      - title
    PlanKind:
      enum:
      - trip
      - event
      - work
      type: string
    Pose:
      enum:
      - standing
      - relaxed
      - hand_on_hip
      - arms_open
      type: string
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
          allOf:
          - $ref: '#/components/schemas/Colour'
          nullable: true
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
    ProductFeedRequest:
      type: object
      description: Requires the context value `existing_skus`.
      properties:
        products:
          type: array
          items:
            $ref: '#/components/schemas/FeedProductRequest'
      required:
      - products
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
          allOf:
          - $ref: '#/components/schemas/Colour'
          nullable: true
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
    ProductSummaryRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 120
        brand:
          type: string
          minLength: 1
          maxLength: 80
        category:
          $ref: '#/components/schemas/Category'
        gender:
          $ref: '#/components/schemas/Gender'
        season:
          $ref: '#/components/schemas/Season'
        colour:
          allOf:
          - $ref: '#/components/schemas/Colour'
          nullable: true
        priceMinor:
          type: integer
          maximum: 2147483647
          minimum: 0
        isDrop:
          type: boolean
        dropStartsAt:
          type: string
          format: date-time
          nullable: true
      required:
      - brand
      - category
      - gender
      - priceMinor
      - season
      - title
    Profile:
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
        followStatus:
          $ref: '#/components/schemas/FollowStatus'
        bio:
          type: string
        profileVisibility:
          $ref: '#/components/schemas/Visibility'
        followerCount:
          type: integer
          readOnly: true
        followingCount:
          type: integer
          readOnly: true
        canViewProfile:
          type: boolean
        canViewWardrobe:
          type: boolean
      required:
      - avatarMediaUrl
      - bio
      - canViewProfile
      - canViewWardrobe
      - displayName
      - followStatus
      - followerCount
      - followingCount
      - handle
      - id
      - profileVisibility
    PushTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 255
      required:
      - token
    RejectionReason:
      enum:
      - too_small
      - no_person
      - multiple_people
      - not_full_body
      - not_facing_camera
      - face_covered
      - seated
      - no_garment
      - garment_not_flat
      - garment_cropped
      - shoe_not_clear
      - flagged_content
      type: string
    RememberedAddress:
      type: object
      properties:
        address:
          allOf:
          - $ref: '#/components/schemas/Address'
          nullable: true
      required:
      - address
    ReportReason:
      enum:
      - nudity
      - harassment
      - no_consent
      - spam
      - illegal
      - other
      type: string
    ReportRequest:
      type: object
      properties:
        targetType:
          $ref: '#/components/schemas/ReportTargetType'
        targetId:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReportReason'
        details:
          type: string
          maxLength: 500
      required:
      - reason
      - targetId
      - targetType
    ReportTargetType:
      enum:
      - look
      - look_comment
      - folder_comment
      - user
      type: string
    ReturnItem:
      type: object
      properties:
        lineId:
          type: string
          format: uuid
        qty:
          type: integer
          maximum: 10
          minimum: 1
      required:
      - lineId
      - qty
    ReturnItemRequest:
      type: object
      properties:
        lineId:
          type: string
          format: uuid
        qty:
          type: integer
          maximum: 10
          minimum: 1
      required:
      - lineId
      - qty
    ReturnReason:
      enum:
      - too_small
      - too_large
      - not_as_described
      - damaged
      - wrong_item
      - changed_mind
      - other
      type: string
    ReturnStatus:
      enum:
      - requested
      - confirmed
      - rejected
      type: string
    SavedItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        folderId:
          type: string
          format: uuid
          readOnly: true
      required:
      - folderId
      - id
    SearchResult:
      oneOf:
      - $ref: '#/components/schemas/UserListItem'
      - $ref: '#/components/schemas/LookCard'
      - $ref: '#/components/schemas/ProductSummary'
      - $ref: '#/components/schemas/Hashtag'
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
    ShipmentEventRequest:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/ShipmentStatus'
        at:
          type: string
          format: date-time
          description: Defaults to now.
        note:
          type: string
          maxLength: 200
        carrier:
          type: string
          maxLength: 60
        trackingNumber:
          type: string
          maxLength: 60
        trackingUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 500
          - type: string
            maxLength: 0
      required:
      - status
    ShipmentStatus:
      enum:
      - shipped
      - in_transit
      - out_for_delivery
      - delivered
      type: string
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
        folder:comment:
          $ref: '#/components/schemas/SavedItem'
        folder:update:
          $ref: '#/components/schemas/FolderUpdate'
        folder:vote:
          $ref: '#/components/schemas/VoteCount'
        notification:new:
          $ref: '#/components/schemas/Notification'
        order:tracking:
          $ref: '#/components/schemas/OrderUpdate'
        push:message:
          $ref: '#/components/schemas/Notification'
        tryon:update:
          $ref: '#/components/schemas/TryOnJob'
      required:
      - folder:comment
      - folder:update
      - folder:vote
      - notification:new
      - order:tracking
      - push:message
      - tryon:update
    StartCheckoutRequest:
      type: object
      properties:
        address:
          $ref: '#/components/schemas/AddressRequest'
        expectedTotalMinor:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: The total that the shopper agreed to.
        appReturnUrl:
          type: string
          minLength: 1
          default: twirl://payment-return
          maxLength: 200
      required:
      - address
      - expectedTotalMinor
    StartReturnRequest:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ReturnItemRequest'
          description: Defaults to every unit that has not been returned.
          maxItems: 50
          minItems: 1
        reason:
          allOf:
          - $ref: '#/components/schemas/ReturnReason'
          default: other
    StartedCheckout:
      type: object
      properties:
        id:
          type: string
          format: uuid
        paymentUrl:
          type: string
          nullable: true
          description: Null when `id` is the previous attempt, which turned out to
            be paid.
      required:
      - id
      - paymentUrl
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
    StoreImage:
      type: object
      properties:
        sourceUrl:
          oneOf:
          - type: string
            format: uri
            maxLength: 2000
          - type: string
            maxLength: 0
        isDownloaded:
          type: boolean
          readOnly: true
        downloadError:
          type: string
          readOnly: true
      required:
      - downloadError
      - isDownloaded
      - sourceUrl
    StoreNoteRequest:
      type: object
      properties:
        note:
          type: string
          minLength: 1
          description: The reason, which the shopper reads.
          maxLength: 200
      required:
      - note
    StoreOrder:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        number:
          type: string
        status:
          $ref: '#/components/schemas/OrderStatus'
        totalMinor:
          type: integer
          maximum: 2147483647
          minimum: 0
        address:
          allOf:
          - $ref: '#/components/schemas/Address'
          nullable: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/StoreOrderLine'
        carrier:
          type: string
          maxLength: 60
        trackingNumber:
          type: string
          maxLength: 60
        trackingUrl:
          type: string
        trackingEvents:
          type: array
          items:
            $ref: '#/components/schemas/TrackingEvent'
        returns:
          type: array
          items:
            $ref: '#/components/schemas/OrderReturn'
        createdAt:
          type: string
          format: date-time
          readOnly: true
        paidAt:
          type: string
          format: date-time
          nullable: true
        deliveredAt:
          type: string
          format: date-time
          nullable: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - address
      - carrier
      - createdAt
      - deliveredAt
      - id
      - lines
      - number
      - paidAt
      - returns
      - status
      - totalMinor
      - trackingEvents
      - trackingNumber
      - trackingUrl
      - updatedAt
    StoreOrderLine:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        sku:
          type: string
        title:
          type: string
        size:
          type: string
        qty:
          type: integer
          maximum: 32767
          minimum: 0
        unitPriceMinor:
          type: integer
          maximum: 2147483647
          minimum: 0
        totalMinor:
          type: integer
          readOnly: true
        refundedQty:
          type: integer
          maximum: 32767
          minimum: 0
      required:
      - id
      - qty
      - refundedQty
      - size
      - sku
      - title
      - totalMinor
      - unitPriceMinor
    StoreProduct:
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
          allOf:
          - $ref: '#/components/schemas/Colour'
          nullable: true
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
        sku:
          type: string
          description: The store's own identifier.
          maxLength: 64
        description:
          type: string
        barcode:
          type: string
          description: GTIN, zero-padded to 14 digits.
          maxLength: 14
        isActive:
          type: boolean
        variants:
          type: array
          items:
            $ref: '#/components/schemas/Variant'
        images:
          type: array
          items:
            $ref: '#/components/schemas/StoreImage'
      required:
      - barcode
      - brand
      - category
      - colour
      - currency
      - description
      - dropStartsAt
      - gender
      - id
      - images
      - isActive
      - isDrop
      - previousPriceMinor
      - priceMinor
      - season
      - sku
      - storeId
      - thumbnailUrl
      - title
      - variants
    Style:
      enum:
      - minimalist
      - streetwear
      - boho
      - sporty
      - classic
      - romantic
      type: string
    Tag:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        mediaIndex:
          type: integer
          maximum: 32767
          minimum: 0
        x:
          type: number
          format: double
          description: Fraction of the media's width, from the left.
        y:
          type: number
          format: double
          description: Fraction of the media's height, from the top.
        product:
          $ref: '#/components/schemas/ProductSummary'
        garmentId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        isSimilar:
          type: boolean
          description: The product only resembles the garment worn.
      required:
      - garmentId
      - id
      - isSimilar
      - mediaIndex
      - product
      - x
      - y
    TagInputRequest:
      type: object
      properties:
        mediaIndex:
          type: integer
          maximum: 9
          minimum: 0
        x:
          type: number
          format: double
          maximum: 1
          minimum: 0
        y:
          type: number
          format: double
          maximum: 1
          minimum: 0
        productId:
          type: string
          format: uuid
        garmentId:
          type: string
          format: uuid
          nullable: true
        isSimilar:
          type: boolean
          description: Derived from the garment, if there is one.
      required:
      - mediaIndex
      - productId
      - x
      - y
    TrackingEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        at:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/TrackingStatus'
        note:
          type: string
          maxLength: 200
      required:
      - at
      - id
      - note
      - status
    TrackingStatus:
      enum:
      - paid
      - shipped
      - in_transit
      - out_for_delivery
      - delivered
      - return_requested
      - return_rejected
      - returned
      - refunded
      - cancelled
      type: string
    TryOnCreateRequest:
      type: object
      properties:
        avatarId:
          type: string
          format: uuid
        productIds:
          type: array
          items:
            type: string
            format: uuid
        garmentIds:
          type: array
          items:
            type: string
            format: uuid
        photos:
          type: array
          items:
            $ref: '#/components/schemas/TryOnPhotoRequest'
        lookId:
          type: string
          format: uuid
          nullable: true
          description: The look that the products came from.
        pose:
          $ref: '#/components/schemas/Pose'
        background:
          $ref: '#/components/schemas/Background'
        lighting:
          $ref: '#/components/schemas/Lighting'
        seed:
          type: integer
          maximum: 2147483647
          minimum: 0
          description: Random by default. Equal seeds give equal images.
      required:
      - avatarId
      - background
      - lighting
      - pose
    TryOnItem:
      type: object
      properties:
        source:
          $ref: '#/components/schemas/TryOnSource'
        id:
          type: string
          readOnly: true
          description: The id of the product, garment or uploaded photo.
        category:
          $ref: '#/components/schemas/Category'
        title:
          type: string
          readOnly: true
        imageUrl:
          type: string
          nullable: true
          readOnly: true
        product:
          allOf:
          - $ref: '#/components/schemas/ProductSummary'
          nullable: true
      required:
      - category
      - id
      - imageUrl
      - product
      - source
      - title
    TryOnJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        avatarId:
          type: string
          format: uuid
          readOnly: true
        avatar:
          $ref: '#/components/schemas/Avatar'
        productIds:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        items:
          type: array
          items:
            $ref: '#/components/schemas/TryOnItem'
        lookId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        pose:
          $ref: '#/components/schemas/Pose'
        background:
          $ref: '#/components/schemas/Background'
        lighting:
          $ref: '#/components/schemas/Lighting'
        seed:
          type: integer
          maximum: 2147483647
          minimum: 0
        status:
          $ref: '#/components/schemas/TryOnStatus'
        stage:
          $ref: '#/components/schemas/TryOnStage'
        progress:
          type: number
          format: double
          readOnly: true
          description: The share of stages completed, from 0 to 1.
        resultUrl:
          type: string
          readOnly: true
          nullable: true
        thumbnailUrl:
          type: string
          readOnly: true
          nullable: true
        error:
          type: string
          nullable: true
          description: Text for the user.
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - avatar
      - avatarId
      - background
      - createdAt
      - error
      - id
      - items
      - lighting
      - lookId
      - pose
      - productIds
      - progress
      - resultUrl
      - seed
      - stage
      - status
      - thumbnailUrl
      - updatedAt
    TryOnPhotoRequest:
      type: object
      properties:
        mediaId:
          type: string
          format: uuid
          description: An id from POST /media. Later jobs can use it again.
        category:
          $ref: '#/components/schemas/Category'
      required:
      - category
      - mediaId
    TryOnQuota:
      type: object
      properties:
        limit:
          type: integer
        remaining:
          type: integer
        resetsAt:
          type: string
          format: date-time
      required:
      - limit
      - remaining
      - resetsAt
    TryOnSource:
      enum:
      - product
      - garment
      - photo
      type: string
    TryOnStage:
      enum:
      - queued
      - preparing
      - posing
      - warping
      - shading
      - lighting
      - done
      type: string
    TryOnStatus:
      enum:
      - queued
      - running
      - done
      - failed
      - blocked
      type: string
    UnreadCount:
      type: object
      properties:
        unreadCount:
          type: integer
      required:
      - unreadCount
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
    UserListItem:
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
        followStatus:
          $ref: '#/components/schemas/FollowStatus'
      required:
      - avatarMediaUrl
      - displayName
      - followStatus
      - handle
      - id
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
    UserSummaryRequest:
      type: object
      properties:
        handle:
          type: string
          minLength: 1
          maxLength: 24
        displayName:
          type: string
          maxLength: 60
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
    VoteCount:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        folderId:
          type: string
          format: uuid
          readOnly: true
        upVotes:
          type: integer
        downVotes:
          type: integer
      required:
      - downVotes
      - folderId
      - id
      - upVotes
    VoteRequest:
      type: object
      properties:
        value:
          type: integer
          maximum: 1
          minimum: -1
          description: 0 withdraws the vote.
      required:
      - value
    WearChange:
      type: object
      properties:
        outfit:
          $ref: '#/components/schemas/Outfit'
        garments:
          type: array
          items:
            $ref: '#/components/schemas/Garment'
          description: The garments whose wear count the date affects.
      required:
      - garments
      - outfit
    WearRequest:
      type: object
      properties:
        date:
          type: string
          format: date
          description: The device's local date.
        isWorn:
          type: boolean
      required:
      - date
      - isWorn
    Withdrawal:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        amountMinor:
          type: integer
          maximum: 2147483647
          minimum: 0
        ibanMasked:
          type: string
          title: IBAN
        status:
          $ref: '#/components/schemas/WithdrawalStatus'
        createdAt:
          type: string
          format: date-time
          readOnly: true
        settledAt:
          type: string
          format: date-time
          nullable: true
      required:
      - amountMinor
      - createdAt
      - ibanMasked
      - id
      - settledAt
      - status
    WithdrawalStatus:
      enum:
      - requested
      - paid
      - rejected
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
    storeKey:
      type: http
      scheme: bearer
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
