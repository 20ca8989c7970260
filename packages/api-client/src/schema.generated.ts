// Made from the API's routes by `npm run generate`. Do not edit.

export interface paths {
    "/deployment": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The insurer, and how this server is set up
         * @description Callers: anyone.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Deployment"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Liveness: the process answers
         * @description Callers: anyone.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            status: "ok";
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Readiness: the database answers
         * @description Callers: anyone.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            status: "ok";
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Sign in with a password
         * @description Callers: anyone.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        email: string;
                        password: string;
                        /** @description From a member of staff's authenticator app */
                        code?: string;
                        /** @description For the list of devices */
                        deviceName?: string;
                        /** @description The device keeps the refresh token behind them */
                        biometrics?: boolean;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Session"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Swap a refresh token for new tokens
         * @description Callers: anyone.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        refreshToken: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Session"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * End a session, by its Bearer token or its refresh token
         * @description A device that holds neither any more sends `sessionId` with its `X-Device-Id`.
         *
         *     Callers: anyone.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        refreshToken?: string;
                        /** Format: uuid */
                        sessionId?: string;
                    } | null;
                };
            };
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Register this device's push token
         * @description From a customer, the device gets that account's notifications. Either way it gets those of its own guest reports, in the language of `Accept-Language`.
         *
         *     Callers: visitor, guest, customer.
         */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        token: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        /**
         * Stop all notifications to this device
         * @description Callers: anyone.
         */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/sent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * In the demo only: the mail and push that would have been sent
         * @description Callers: handler.
         */
        get: {
            parameters: {
                query?: {
                    /** @description The `nextCursor` of the page before */
                    cursor?: string;
                    limit?: number;
                    channel?: "mail" | "push";
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["SentNotice"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/policies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The customer's policies, with what is due
         * @description Callers: customer.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Policy"][];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/policies/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A policy with its terms, vehicles, drivers and coverages
         * @description Callers: customer.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PolicyDetail"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{kind}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Import a CSV file into the book
         * @description Adds and updates, all of the file or none of it. A 422 lists `errors` by line
         *     and column. A file may have 1000 MB and 5,000,000 rows.
         *
         *     - **policies**: policy_number, customer_id, holder_name, holder_email, type, status, street, city, state, zip, effective_date, expiry_date, id_card_eligible, amount_due, minimum_due, due_date, as_of; optionally account_number, holder_phone, premium
         *     - **vehicles**: policy_number, vin, year, make, model; optionally added_on, removed_on
         *     - **drivers**: policy_number, name, dob, licence_number, licence_state; optionally added_on, removed_on
         *     - **coverages**: policy_number, name, limit, deductible; optionally vin
         *     - **places**: id, kind, name, phone, lat, lng, address; optionally removed_on
         *
         *     Callers: integration, admin.
         */
        post: {
            parameters: {
                query?: {
                    /** @description Check and count, but write nothing */
                    dryRun?: string;
                    /** @description In a dry run: allow policies and vehicles that the book lacks */
                    skipReferences?: string;
                };
                header?: {
                    /** @description Random, and the same on every try */
                    "Idempotency-Key"?: string;
                };
                path: {
                    kind: "policies" | "vehicles" | "drivers" | "coverages" | "places";
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "text/csv": string;
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ImportResult"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/policies/{id}/idcards": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The ID cards of a policy, those in force first
         * @description Empty unless it is an active auto policy that is eligible for digital cards.
         *
         *     Callers: customer.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["IdCard"][];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/policies/{id}/idcards/{cardId}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * An ID card as a PDF
         * @description Callers: customer.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                    cardId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The file */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/pdf": string;
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Everything that the policy system must learn, in order
         * @description Callers: integration.
         */
        get: {
            parameters: {
                query?: {
                    cursor?: string;
                    limit?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["FeedPage"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/activation/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Email an activation code to a policy's holder
         * @description The answer is the same whether or not anything is sent. Needs `X-Device-Id`.
         *
         *     Callers: anyone.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        policyNumber: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/activation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Activate an account with the emailed code, and sign in
         * @description Callers: anyone.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        policyNumber: string;
                        code: string;
                        password: string;
                        /** @description For the list of devices */
                        deviceName?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Session"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Email a code for resetting a password
         * @description The answer is the same whether or not anything is sent. Needs `X-Device-Id`.
         *
         *     Callers: anyone.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        email: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Set a new password with the emailed code, end every session, and sign in
         * @description Callers: anyone.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        email: string;
                        code: string;
                        password: string;
                        /** @description For the list of devices */
                        deviceName?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Session"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The signed-in customer
         * @description Callers: customer.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Profile"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Change the language, notifications or payment reminders
         * @description Callers: customer.
         */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /**
                         * @description Of emails
                         * @enum {string}
                         */
                        language?: "en" | "es";
                        notificationsEnabled?: boolean;
                        /** @description Before a bill is due */
                        remindersEnabled?: boolean;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Profile"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Change the password, and end every other session
         * @description Callers: customer.
         */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        currentPassword: string;
                        password: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Delete the account. The insurer's records stay
         * @description Callers: customer.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        currentPassword: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The devices that have not signed out, last used first
         * @description A device whose session has timed out is listed too: it still gets pushes.
         *
         *     Callers: customer.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Device"][];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/devices/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Sign a device out
         * @description Callers: customer.
         */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/biometrics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Say whether this device keeps its refresh token behind biometrics
         * @description Turning it on takes the session's refresh token, which then lasts 90 days.
         *
         *     Callers: customer.
         */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        enabled: boolean;
                        refreshToken?: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/feedback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Send a rating and a comment
         * @description Callers: customer.
         */
        post: {
            parameters: {
                query?: never;
                header?: {
                    /** @description Random, and the same on every try */
                    "Idempotency-Key"?: string;
                };
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        rating: number;
                        topic: string;
                        /** @default  */
                        comment?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Feedback"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/feedback": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Feedback, newest first
         * @description Callers: handler, integration.
         */
        get: {
            parameters: {
                query?: {
                    /** @description The `nextCursor` of the page before */
                    cursor?: string;
                    limit?: number;
                    topic?: string;
                    rating?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["StaffFeedback"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/feedback/ratings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Ratings by week, earliest first
         * @description Callers: handler, integration.
         */
        get: {
            parameters: {
                query?: {
                    topic?: string;
                    weeks?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["RatingsWeek"][];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geocode": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Find a ZIP code, a town, or an address that ends in either
         * @description A 404 has the code `zip_unknown`, `zip_military` or `town_unknown`.
         *
         *     Callers: anyone.
         */
        get: {
            parameters: {
                query: {
                    q: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            lat: number;
                            lng: number;
                            /**
                             * @example Hartford, CT 06103
                             * @example Hartford, CT
                             */
                            label: string;
                            city: string;
                            /** @enum {string} */
                            state: "AL" | "AK" | "AS" | "AZ" | "AR" | "CA" | "CO" | "CT" | "DE" | "DC" | "FL" | "GA" | "GU" | "HI" | "ID" | "IL" | "IN" | "IA" | "KS" | "KY" | "LA" | "ME" | "MD" | "MA" | "MI" | "MN" | "MS" | "MO" | "MT" | "NE" | "NV" | "NH" | "NJ" | "NM" | "NY" | "NC" | "ND" | "MP" | "OH" | "OK" | "OR" | "PA" | "PR" | "RI" | "SC" | "SD" | "TN" | "TX" | "VI" | "UT" | "VT" | "VA" | "WA" | "WV" | "WI" | "WY";
                            /** @description Null for a whole town */
                            zip: string | null;
                            /** @description Empty, unless several towns have this name: then all, the largest first */
                            candidates: components["schemas"]["Locality"][];
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geocode/reverse": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The ZIP code nearest to a position, within 100 miles
         * @description Callers: anyone.
         */
        get: {
            parameters: {
                query: {
                    lat: number;
                    lng: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Locality"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The signed-in member of staff
         * @description Callers: handler.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffMember"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * All staff, by name
         * @description Callers: handler.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffMember"][];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /**
         * Invite a member of staff by mail
         * @description Callers: admin.
         */
        post: {
            parameters: {
                query?: never;
                header?: {
                    /** @description Random, and the same on every try */
                    "Idempotency-Key"?: string;
                };
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name: string;
                        /** @enum {string} */
                        role: "handler" | "admin";
                        /** @description What customers call. Without it, the insurer's claims line. */
                        phone?: string | null;
                        email: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffMember"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/members/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Change a member of staff, or disable them, which signs them out at once
         * @description Callers: admin.
         */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name?: string;
                        /** @enum {string} */
                        role?: "handler" | "admin";
                        /** @description What customers call. Without it, the insurer's claims line. */
                        phone?: string | null;
                        disabled?: boolean;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffMember"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/staff/members/{id}/invitation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * End a member's password and authenticator, and mail a new invitation
         * @description Callers: admin.
         */
        post: {
            parameters: {
                query?: never;
                header?: {
                    /** @description Random, and the same on every try */
                    "Idempotency-Key"?: string;
                };
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffMember"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/invitation/open": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Whom an invitation is for, and the secret for their authenticator app
         * @description Callers: anyone.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @description From the invitation's link */
                        token: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["OpenedInvitation"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/invitation/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Choose a password, confirm the authenticator, and sign in
         * @description Callers: anyone.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        password: string;
                        code: string;
                        /** @description From the invitation's link */
                        token: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Session"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/audit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * What staff and the insurer's systems did, newest first
         * @description Callers: admin.
         */
        get: {
            parameters: {
                query?: {
                    /** @description The `nextCursor` of the page before */
                    cursor?: string;
                    limit?: number;
                    actorId?: string;
                    /** @description The id of a claim or other record */
                    subjectId?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["AuditEntry"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/claims": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The customer's claims, newest first
         * @description Callers: customer.
         */
        get: {
            parameters: {
                query?: {
                    /** @description The `nextCursor` of the page before */
                    cursor?: string;
                    limit?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Claim"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /**
         * Report a claim
         * @description A guest gets the same answer whether or not the policy number exists.
         *
         *     Callers: visitor, guest, customer.
         */
        post: {
            parameters: {
                query?: never;
                header?: {
                    /** @description Random, and the same on every try */
                    "Idempotency-Key"?: string;
                };
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        policyNumber: string;
                        /** Format: date-time */
                        lossAt: string & (unknown & unknown);
                        /**
                         * @default other
                         * @enum {string}
                         */
                        lossType?: "collision" | "animal" | "glass" | "water" | "fire" | "weather" | "theft" | "vandalism" | "liability" | "other";
                        locationText: string;
                        lat?: number | null;
                        lng?: number | null;
                        description: string;
                        injuries: boolean;
                        /** @description One of the policy's vehicles, from a signed-in customer */
                        vehicleId?: string | null;
                        /** @description The vehicle or property, in the reporter's words */
                        vehicleText?: string;
                        scene?: {
                            otherParties?: {
                                name?: string;
                                phone?: string;
                                plate?: string;
                                vehicle?: string;
                                insurer?: string;
                                policyNumber?: string;
                            }[];
                            witnesses?: {
                                name?: string;
                                phone?: string;
                            }[];
                            policeDepartment?: string;
                            policeReportNumber?: string;
                        };
                        reporterName?: string;
                        reporterPhone?: string;
                        /**
                         * @description For a guest. By default `other`.
                         * @enum {string}
                         */
                        reporterRole?: "insured" | "other";
                        /**
                         * Format: date-time
                         * @description When a report that waited offline was finished
                         */
                        writtenAt?: string & (unknown & unknown);
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["FiledClaim"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/claims/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A claim with its timeline, messages and photos
         * @description To poll, send its `ETag` back as `If-None-Match`.
         *
         *     Callers: guest, customer.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ClaimDetail"];
                    };
                };
                /** @description Unchanged */
                304: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/claims/joinable": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Guest reports from this device that can join the customer's account
         * @description Callers: customer.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Claim"][];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/claims/{id}/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Move such a report into the account, which ends its guest token
         * @description Callers: customer.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Claim"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/claims/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Write to the handler
         * @description Callers: guest, customer.
         */
        post: {
            parameters: {
                query?: never;
                header?: {
                    /** @description Random, and the same on every try */
                    "Idempotency-Key"?: string;
                };
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        body: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ClaimMessage"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/claims/{id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Mark the handler's messages as read
         * @description Callers: guest, customer.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /**
                         * Format: uuid
                         * @description The last message that was seen
                         */
                        upTo: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/claims/{id}/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Add a photo to a claim
         * @description JPEG, PNG, WebP or HEIC of up to 10 MB, in the multipart field `photo`.
         *
         *     Callers: guest, customer.
         */
        post: {
            parameters: {
                query?: never;
                header?: {
                    /** @description Random, and the same on every try */
                    "Idempotency-Key"?: string;
                };
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "multipart/form-data": {
                        /** Format: binary */
                        photo: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ClaimPhoto"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/claims/{id}/photos/{photoId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A photo of a claim, as an upright JPEG without location tags
         * @description Callers: guest, customer, handler, integration.
         */
        get: {
            parameters: {
                query?: {
                    size?: "full" | "thumbnail";
                };
                header?: never;
                path: {
                    id: string;
                    photoId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The file */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "image/jpeg": string;
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/claims": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The queue: injuries, unmatched reports and unanswered messages first
         * @description Callers: handler, integration.
         */
        get: {
            parameters: {
                query?: {
                    /** @description The `nextCursor` of the page before */
                    cursor?: string;
                    limit?: number;
                    /** @description `all` is newest first */
                    view?: "open" | "mine" | "new" | "all";
                    /** @description Beginnings of claim, policy or phone numbers, plates, names and places */
                    q?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["QueuedClaim"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/claims/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A claim with its policy and internal notes
         * @description Callers: handler, integration.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffClaim"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/claims/{id}/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Move a claim one step on, post a progress note, or close it early
         * @description Callers: handler, integration.
         */
        post: {
            parameters: {
                query?: never;
                header?: {
                    /** @description Random, and the same on every try */
                    "Idempotency-Key"?: string;
                };
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /**
                         * @description The next status, or the same one for a progress note
                         * @enum {string}
                         */
                        status: "reported" | "assigned" | "inspecting" | "settled" | "closed";
                        /**
                         * @description The customer sees it
                         * @default
                         */
                        note?: string;
                        nextStep?: string;
                        /**
                         * Format: date
                         * @description By when the next step is expected
                         */
                        expectedOn?: string;
                        /** @description Needed to settle. It may be `0.00`. */
                        amountPaid?: string;
                        /**
                         * @description Closes early, with `note` as the reason
                         * @enum {string}
                         */
                        outcome?: "denied" | "withdrawn" | "duplicate";
                        /** @description For a handler who has no account here */
                        handlerName?: string;
                        handlerPhone?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffClaim"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/claims/{id}/handler": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Assign a claim to a member of staff
         * @description Callers: handler.
         */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        handlerId: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffClaim"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/claims/{id}/policy": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Link a guest's report to a policy, which grants nobody access
         * @description Callers: handler, integration.
         */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        policyNumber: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffClaim"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/claims/{id}/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Move a verified insured's report into their account, ending its guest token
         * @description Callers: handler, integration.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @description How the reporter was shown to be the policyholder */
                        verifiedBy: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffClaim"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/claims/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Write to the reporter
         * @description Callers: handler, integration.
         */
        post: {
            parameters: {
                query?: never;
                header?: {
                    /** @description Random, and the same on every try */
                    "Idempotency-Key"?: string;
                };
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        body: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ClaimMessage"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/claims/{id}/answered": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Mark the reporter's messages as needing no written reply
         * @description Callers: handler, integration.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /**
                         * Format: uuid
                         * @description The last message that was seen
                         */
                        upTo: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/claims/{id}/notes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Add an internal note, which no customer ever sees
         * @description Callers: handler.
         */
        post: {
            parameters: {
                query?: never;
                header?: {
                    /** @description Random, and the same on every try */
                    "Idempotency-Key"?: string;
                };
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        body: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffClaim"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/map/style": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The built-in MapLibre style: state and county outlines, and town names
         * @description Callers: anyone.
         */
        get: {
            parameters: {
                query?: {
                    scheme?: "light" | "dark";
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {number} */
                            version: 8;
                        } & {
                            [key: string]: unknown;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/map/tiles/{z}/{x}/{y}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A vector tile of the built-in style
         * @description Callers: anyone.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    z: number;
                    x: number;
                    y: number;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The file */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/x-protobuf": string;
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/map/glyphs/{font}/{range}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The letters of the built-in style
         * @description Callers: anyone.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    font: "Overpass";
                    range: "0-255";
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The file */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/x-protobuf": string;
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/places": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The nearest 100 repair shops, rental offices or agents, nearest first
         * @description Callers: anyone.
         */
        get: {
            parameters: {
                query: {
                    lat: number;
                    lng: number;
                    kind: "repair" | "rental" | "agent";
                    radiusMi?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Place"][];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/service-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The customer's roadside and glass requests, newest first
         * @description Callers: customer.
         */
        get: {
            parameters: {
                query?: {
                    /** @description The `nextCursor` of the page before */
                    cursor?: string;
                    limit?: number;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["ServiceRequest"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /**
         * Ask for roadside help or glass repair
         * @description The answer is the same whether or not the policy number exists.
         *
         *     Callers: visitor, customer.
         */
        post: {
            parameters: {
                query?: never;
                header?: {
                    /** @description Random, and the same on every try */
                    "Idempotency-Key"?: string;
                };
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @enum {string} */
                        kind: "roadside";
                        /** @enum {string} */
                        subtype: "tow" | "jump-start" | "flat-tyre" | "lockout" | "fuel";
                        policyNumber?: string | null;
                        everyoneSafe?: boolean | null;
                        /** @description In words that help a driver find it */
                        vehicle?: string | null;
                        /** @description The device's own position, never a geocoded one */
                        lat?: number | null;
                        lng?: number | null;
                        accuracyM?: number | null;
                        /** @description As typed. Needed without `lat` and `lng` */
                        locationText?: string | null;
                        landmark?: string | null;
                        /** @description Needed from a guest */
                        reporterName?: string | null;
                        /** @description Needed unless the customer's own policy has one */
                        reporterPhone?: string | null;
                    } | {
                        /** @enum {string} */
                        kind: "glass";
                        /** @enum {string} */
                        subtype: "chip" | "crack";
                        policyNumber: string;
                        /** @description In words that help a driver find it */
                        vehicle?: string | null;
                        /** @description The device's own position, never a geocoded one */
                        lat?: number | null;
                        lng?: number | null;
                        accuracyM?: number | null;
                        /** @description As typed. Needed without `lat` and `lng` */
                        locationText?: string | null;
                        landmark?: string | null;
                        /** @description Needed from a guest */
                        reporterName?: string | null;
                        /** @description Needed unless the customer's own policy has one */
                        reporterPhone?: string | null;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            id: string;
                            /** @example R-100001 */
                            reference: string;
                            /** @enum {string} */
                            kind: "roadside" | "glass";
                            /** @enum {string} */
                            subtype: "tow" | "jump-start" | "flat-tyre" | "lockout" | "fuel" | "chip" | "crack";
                            /** @enum {string} */
                            status: "sent" | "dispatched" | "done";
                            /** @description Set once it is `done` */
                            outcome: ("completed" | "cancelled") | null;
                            /** @description Given by staff who cancel */
                            cancelReason: string | null;
                            /** @description As typed */
                            policyNumber: string | null;
                            reporterName: string;
                            reporterPhone: string;
                            vehicle: string | null;
                            everyoneSafe: boolean | null;
                            /** @description The device's own position. Null for a typed address */
                            lat: number | null;
                            lng: number | null;
                            accuracyM: number | null;
                            /** @description As typed */
                            locationText: string | null;
                            landmark: string | null;
                            /** @description The ZIP code or town around it, where that is known */
                            area: string | null;
                            provider: string | null;
                            providerPhone: string | null;
                            arrivalAt: string | null;
                            /** Format: date-time */
                            createdAt: string;
                            dispatchedAt: string | null;
                            doneAt: string | null;
                            /** @description For a guest: opens this request alone */
                            token?: string;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/service-requests/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A request, with its provider and arrival time
         * @description Callers: guest, customer.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ServiceRequest"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/service-requests/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Cancel a request that is not done
         * @description Callers: guest, customer.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ServiceRequest"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/service-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The dispatch queue: roadside before glass, oldest first; when `done`, newest first
         * @description Callers: handler, integration, roadside.
         */
        get: {
            parameters: {
                query?: {
                    /** @description The `nextCursor` of the page before */
                    cursor?: string;
                    limit?: number;
                    status?: "sent" | "dispatched" | "done";
                    kind?: "roadside" | "glass";
                    /** @description Finds one request, whatever its status */
                    reference?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["StaffServiceRequest"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/service-requests/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A request, with the policy that it matched
         * @description Callers: handler, integration, roadside.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffServiceRequest"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/service-requests/{id}/dispatch": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Send a provider, or change the provider or the arrival time
         * @description Callers: handler, integration, roadside.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        provider: string;
                        providerPhone?: string | null;
                        /** Format: date-time */
                        arrivalAt: string & (unknown & unknown);
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffServiceRequest"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/service-requests/{id}/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Mark a dispatched request done
         * @description Callers: handler, integration, roadside.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffServiceRequest"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/service-requests/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Cancel a request, with a reason
         * @description Callers: handler, integration, roadside.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @description The customer reads it */
                        reason: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffServiceRequest"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/vehicles/decode": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A VIN's year, make and model, from NHTSA's data
         * @description Callers: customer, handler, integration.
         */
        get: {
            parameters: {
                query: {
                    vin: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["DecodedVin"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/policies/{id}/documents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A policy's documents, latest first
         * @description Callers: customer.
         */
        get: {
            parameters: {
                query?: {
                    /** @description The `nextCursor` of the page before */
                    cursor?: string;
                    limit?: number;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Document"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A document
         * @description Callers: customer.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Document"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents/{id}/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A document's PDF
         * @description Callers: customer, handler, integration.
         */
        get: {
            parameters: {
                query?: {
                    language?: "en" | "es";
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The file */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/pdf": string;
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/policies/{id}/letters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Make a proof-of-insurance letter for a lender or dealer
         * @description Callers: customer.
         */
        post: {
            parameters: {
                query?: never;
                header?: {
                    /** @description Random, and the same on every try */
                    "Idempotency-Key"?: string;
                };
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @description The lender or dealer that asked for it */
                        recipient: string;
                        /** @description Their loan or deal number */
                        reference?: string;
                        /**
                         * Format: uuid
                         * @description Leaves the other vehicles out
                         */
                        vehicleId?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Document"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/documents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Documents, newest first
         * @description Callers: handler, integration.
         */
        get: {
            parameters: {
                query?: {
                    /** @description The `nextCursor` of the page before */
                    cursor?: string;
                    limit?: number;
                    policyNumber?: string;
                    /** @description Only those that wait to be mailed */
                    delivery?: "to_mail";
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["StaffDocument"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /**
         * Add a document to a policy. The body is the PDF, of up to 20 MB
         * @description Callers: handler, integration.
         */
        post: {
            parameters: {
                query: {
                    policyNumber: string;
                    title: string;
                    kind?: "policy" | "id_card";
                    /** @description By default, today */
                    issuedAt?: string;
                    /** @description For a state's own form of ID card: its vehicle */
                    vin?: string;
                    /** @description For an ID card: the first day of its term. By default, that of the current one */
                    termEffective?: string;
                };
                header?: {
                    /** @description Random, and the same on every try */
                    "Idempotency-Key"?: string;
                };
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/pdf": string;
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffDocument"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/documents/{id}/mailed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Take a document off the list to mail
         * @description Callers: handler, integration.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffDocument"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/documents/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Remove a document that was uploaded by mistake
         * @description Callers: handler, integration.
         */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/policies/{id}/preferences": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Turn paperless on or off, or change the delivery email
         * @description Callers: customer.
         */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        paperless?: boolean;
                        deliveryEmail?: string | null;
                        /** @description To turn paperless on: the version of the insurer's disclosure that was shown */
                        consentVersion?: string | null;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Policy"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/staff/paperless-consents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Who agreed to paperless delivery of a policy, or withdrew, newest first
         * @description Callers: handler, integration.
         */
        get: {
            parameters: {
                query: {
                    /** @description The `nextCursor` of the page before */
                    cursor?: string;
                    limit?: number;
                    policyNumber: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["PaperlessConsent"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/change-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The customer's change requests, newest first
         * @description Callers: customer.
         */
        get: {
            parameters: {
                query?: {
                    /** @description The `nextCursor` of the page before */
                    cursor?: string;
                    limit?: number;
                    policyId?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["ChangeRequest"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /**
         * Ask for a change to a policy. Nothing changes until its quote is accepted
         * @description Callers: customer.
         */
        post: {
            parameters: {
                query?: never;
                header?: {
                    /** @description Random, and the same on every try */
                    "Idempotency-Key"?: string;
                };
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        policyId: string;
                        /** @enum {string} */
                        kind: "addVehicle";
                        payload: {
                            vin: string;
                            year: number;
                            make: string;
                            model: string;
                        };
                        /**
                         * Format: date
                         * @description By default, today in the policy's state
                         */
                        effectiveDate?: string;
                    } | {
                        /** Format: uuid */
                        policyId: string;
                        /** @enum {string} */
                        kind: "replaceVehicle";
                        payload: {
                            vin: string;
                            year: number;
                            make: string;
                            model: string;
                            /** @description A vehicle on the policy, by its id or its VIN */
                            replaces: {
                                /** Format: uuid */
                                id?: string;
                                vin?: string;
                            };
                        };
                        /**
                         * Format: date
                         * @description By default, today in the policy's state
                         */
                        effectiveDate?: string;
                    } | {
                        /** Format: uuid */
                        policyId: string;
                        /** @enum {string} */
                        kind: "removeVehicle";
                        /** @description A vehicle on the policy, by its id or its VIN */
                        payload: {
                            /** Format: uuid */
                            id?: string;
                            vin?: string;
                        };
                        /**
                         * Format: date
                         * @description By default, today in the policy's state
                         */
                        effectiveDate?: string;
                    } | {
                        /** Format: uuid */
                        policyId: string;
                        /** @enum {string} */
                        kind: "addDriver";
                        payload: {
                            name: string;
                            /** Format: date */
                            dob: string;
                            licenceNumber: string;
                            licenceState: string;
                        };
                        /**
                         * Format: date
                         * @description By default, today in the policy's state
                         */
                        effectiveDate?: string;
                    } | {
                        /** Format: uuid */
                        policyId: string;
                        /** @enum {string} */
                        kind: "removeDriver";
                        /** @description A driver on the policy, by id, or by name and if need be date of birth */
                        payload: {
                            /** Format: uuid */
                            id?: string;
                            name?: string;
                            /** Format: date */
                            dob?: string;
                        };
                        /**
                         * Format: date
                         * @description By default, today in the policy's state
                         */
                        effectiveDate?: string;
                    } | {
                        /** Format: uuid */
                        policyId: string;
                        /** @enum {string} */
                        kind: "address";
                        payload: {
                            street: string;
                            city: string;
                            state: string;
                            zip: string;
                        };
                        /**
                         * Format: date
                         * @description By default, today in the policy's state
                         */
                        effectiveDate?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ChangeRequest"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/change-requests/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A change request
         * @description Callers: customer.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ChangeRequest"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/change-requests/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Accept the quote, which changes the policy and the amount due
         * @description Callers: customer.
         */
        post: {
            parameters: {
                query?: {
                    /** @description The quote that was shown. Refused if replaced */
                    quoteId?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ChangeRequest"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/change-requests/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Decline the quote
         * @description Callers: customer.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ChangeRequest"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/change-requests/{id}/withdraw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Withdraw an open request
         * @description Callers: customer.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ChangeRequest"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/change-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Change requests, newest first
         * @description Callers: handler, integration.
         */
        get: {
            parameters: {
                query?: {
                    /** @description The `nextCursor` of the page before */
                    cursor?: string;
                    limit?: number;
                    /** @description `waiting` for those with no quote or a stale one */
                    view?: "waiting" | "quoted" | "accepted" | "rejected" | "all";
                    policyNumber?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["ChangeRequest"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/change-requests/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A change request, beside its policy
         * @description Callers: handler, integration.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            request: components["schemas"]["ChangeRequest"];
                            policy: components["schemas"]["PolicyDetail"];
                            /**
                             * @description The language to write to the customer in
                             * @enum {string}
                             */
                            language: "en" | "es";
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/change-requests/{id}/quote": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Quote a request, or replace its quote. The customer is notified
         * @description Callers: handler, integration.
         */
        post: {
            parameters: {
                query?: never;
                header?: {
                    /** @description Random, and the same on every try */
                    "Idempotency-Key"?: string;
                };
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @description For the whole period. Negative lowers the premium */
                        premiumDelta: string;
                        /** @description The part that goes on the current bill. By default, all */
                        dueNow?: string;
                        /**
                         * Format: date
                         * @description By default, the end of the policy's term
                         */
                        periodEnd?: string;
                        /** @default 7 */
                        validDays?: number;
                        /** @description Shown to the customer */
                        note?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ChangeRequest"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/change-requests/{id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reject a request with a reason. The customer is notified
         * @description Callers: handler, integration.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @description Shown to the customer */
                        reason: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ChangeRequest"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/change-requests/{id}/reveal-licence": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reveal the licence number of a driver to be added. Audited
         * @description Callers: handler, integration.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            licenceNumber: string;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/drivers/{id}/reveal-licence": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reveal the licence number of a driver on a policy. Audited
         * @description Callers: handler, integration.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            licenceNumber: string;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payment-methods": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The customer's saved methods, the default first
         * @description Callers: customer.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SavedMethod"][];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        /**
         * Save a card or bank account
         * @description One that the processor refuses is also a 201, with a `refusalReason`.
         *
         *     Callers: customer.
         */
        post: {
            parameters: {
                query?: never;
                header?: {
                    /** @description Random, and the same on every try */
                    "Idempotency-Key"?: string;
                };
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @enum {string} */
                        method: "card" | "bank";
                        paymentToken: string;
                        name?: string;
                        /** @description `<app id>://safepay`, for an app that must be reopened after a bank's 3-D Secure page */
                        returnUrl?: string;
                        /** @description Of the authorization wording that the payer saw */
                        authorisationVersion?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SavedMethod"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payment-methods/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A method as it now stands with the processor
         * @description Callers: customer.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SavedMethod"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        /**
         * Remove a method that autopay does not use
         * @description Callers: customer.
         */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        /**
         * Name a method, or make it the default
         * @description Callers: customer.
         */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name?: string;
                        /** @enum {boolean} */
                        isDefault?: true;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SavedMethod"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/payment-methods/{id}/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify a bank account by what its statement shows
         * @description Callers: customer.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @description `SM11AA`, or `0.32 0.45` */
                        proof: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SavedMethod"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Pay a bill
         * @description A payment that the processor refuses is also a 201. Poll one that is `pending`. With no token, a device can only repeat a payment that it made as a guest. With `X-Repeat-Only: 1`, a key that has made no payment is a 404 and makes none.
         *
         *     Callers: customer, guest, visitor.
         */
        post: {
            parameters: {
                query?: never;
                header: {
                    /** @description Random, and the same on every try */
                    "Idempotency-Key": string;
                };
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        policyId: string;
                        amount: string;
                        /** @enum {string} */
                        method: "card" | "bank";
                        /** @description The processor's token for a card or account */
                        paymentToken?: string;
                        /**
                         * Format: uuid
                         * @description In place of `paymentToken`
                         */
                        savedMethodId?: string;
                        /** @description Keep the method if it pays. Not for guests */
                        save?: boolean;
                        /** @description Of the authorization wording that the payer saw */
                        authorisationVersion?: string;
                        /** @description `<app id>://safepay`, for an app that must be reopened after a bank's 3-D Secure page */
                        returnUrl?: string;
                        /** @description For a guest who wants the receipt */
                        receiptEmail?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Payment"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A payment as it now stands
         * @description Callers: customer, guest.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Payment"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payments/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Give up on a payment that waits for 3-D Secure
         * @description One that has gone too far to stop is returned as it stands.
         *
         *     Callers: customer, guest.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Payment"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/payments/{id}/receipt": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A payment's receipt
         * @description Callers: customer, guest.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The file */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/pdf": string;
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/policies/{id}/bill": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * What is due on a policy, and whether a payment is pending
         * @description Callers: customer.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Bill"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/policies/{id}/billing-history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A policy's charges, payments, returns and refunds, newest first
         * @description Callers: customer.
         */
        get: {
            parameters: {
                query?: {
                    /** @description The `nextCursor` of the page before */
                    cursor?: string;
                    limit?: number;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["BillingEntry"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/bank-logins": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start verifying a bank account by signing in to the bank
         * @description The processor's SDK turns the secret into a `paymentToken`. A 404 with the test gateway.
         *
         *     Callers: customer, guest.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            clientSecret: string;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/test-gateway/challenges": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Answer the test gateway's 3-D Secure challenge
         * @description A 404 with a real processor, and so always in production.
         *
         *     Callers: anyone.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        clientSecret: string;
                        passed: boolean;
                    };
                };
            };
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/webhooks/stripe": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Stripe's signed events
         * @description Callers: anyone.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/express-pay/lookup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Find the bills of a policy or account number
         * @description Five failures lock a device out for 15 minutes, as do 20 for a number or 50 from an address.
         *
         *     Callers: anyone.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @description A policy number or an account number */
                        policyNumber: string;
                        zip: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ExpressPayLookup"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/express-pay/bills": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A lookup's bills as they now stand
         * @description Callers: guest.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Bill"][];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/policies/{id}/autopay": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A policy's autopay, or null
         * @description Callers: customer.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            autopay: components["schemas"]["Autopay"] | null;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        /**
         * Turn autopay on, or change it
         * @description Callers: customer.
         */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @enum {string} */
                        plan: "minimum" | "full";
                        /** Format: uuid */
                        savedMethodId: string;
                        /** @description Of the authorization wording that the payer saw */
                        authorisationVersion: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            autopay: components["schemas"]["Autopay"] | null;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        post?: never;
        /**
         * Cancel autopay
         * @description Callers: customer.
         */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/autopay/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Cancel autopay for a customer who calls
         * @description The authorization promises this way out, which needs no account.
         *
         *     Callers: handler, integration.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        reason: string;
                        policyNumber: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/payments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Find payments, newest first
         * @description Callers: handler, integration.
         */
        get: {
            parameters: {
                query?: {
                    /** @description The `nextCursor` of the page before */
                    cursor?: string;
                    limit?: number;
                    /** @description A reference, a policy or account number, or the processor's id */
                    q?: string;
                    /** @description The day it was made, in the insurer's time zone */
                    date?: string;
                    status?: "pending" | "authorised" | "refused" | "failed";
                    /** @description Only those with a `stuckReason` */
                    stuck?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["StaffPayment"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/payments/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The payments made on a day in the insurer's time zone, as CSV
         * @description Callers: handler, integration.
         */
        get: {
            parameters: {
                query: {
                    date: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The file */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/csv": string;
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/payments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * A payment, with its authorization
         * @description Callers: handler, integration.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffPaymentDetail"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/payments/{id}/check": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Ask the processor about a payment now
         * @description Callers: handler, integration.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffPaymentDetail"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/payments/{id}/refund": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Refund all that is left of a payment, which makes that amount due again
         * @description Callers: admin.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        reason: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffPaymentDetail"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/payments/{id}/review": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Note that a difference from the processor's record has been dealt with
         * @description Callers: admin.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        reason: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["StaffPaymentDetail"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/payment-methods": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The cards and bank accounts that a policy's holder has saved
         * @description Callers: handler, integration.
         */
        get: {
            parameters: {
                query: {
                    policyNumber: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HolderMethods"];
                    };
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/payment-methods/{id}/remove": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Remove a saved method for a customer who calls, and stop any autopay that uses it
         * @description Callers: handler, integration.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        reason: string;
                    };
                };
            };
            responses: {
                /** @description Done */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description A refusal */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/problem+json": components["schemas"]["Problem"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @description An RFC 9457 problem document */
        ProblemInput: {
            type: string;
            title: string;
            status: number;
            /** @description Stable, unlike the wording */
            code: string;
            /** @description In Spanish where `Accept-Language` asks for it */
            detail: string;
            /** @description What the wording mentions */
            values?: {
                [key: string]: string | number;
            };
            errors?: {
                code: string;
                message: string;
                /** @description The path of the field at fault, such as `payload.vin` */
                field?: string;
                /** @description For an import: the line of the file, from 1 */
                line?: number;
                /** @description For an import: the name of the column */
                column?: string;
            }[];
        };
        AuditEntryInput: {
            id: string;
            /** @description Null for the insurer's systems */
            actorId: string | null;
            actorName: string;
            action: string;
            subjectId: string;
            detail: {
                [key: string]: string | number | boolean | null;
            };
            createdAt: unknown;
        };
        UserInput: {
            id: string;
            email: string;
            name: string;
            /** @enum {string} */
            role: "customer" | "handler" | "admin";
            /** @enum {string} */
            language: "en" | "es";
            /** @description For this session */
            biometricEnabled: boolean;
        };
        SessionInput: {
            accessToken: string;
            refreshToken: string;
            sessionId: string;
            user: components["schemas"]["UserInput"];
        };
        SentNoticeInput: {
            id: string;
            /** @enum {string} */
            channel: "mail" | "push";
            recipient: string;
            title: string;
            body: string;
            attachmentNames: string[];
            data: {
                [key: string]: string;
            } | null;
            createdAt: unknown;
        };
        FeedPageInput: {
            items: {
                /** @description The same whenever the event is read */
                id: string;
                type: string;
                at: unknown;
                data: {
                    [key: string]: unknown;
                };
            }[];
            /** @description Store it with the effects of this page, and send it next time */
            nextCursor: string;
            /** @description The `as_of` of an import that includes all up to here. Null while more pages wait. */
            asOf: unknown | null;
        };
        /** @enum {string} */
        StateCodeInput: "AL" | "AK" | "AS" | "AZ" | "AR" | "CA" | "CO" | "CT" | "DE" | "DC" | "FL" | "GA" | "GU" | "HI" | "ID" | "IL" | "IN" | "IA" | "KS" | "KY" | "LA" | "ME" | "MD" | "MA" | "MI" | "MN" | "MS" | "MO" | "MT" | "NE" | "NV" | "NH" | "NJ" | "NM" | "NY" | "NC" | "ND" | "MP" | "OH" | "OK" | "OR" | "PA" | "PR" | "RI" | "SC" | "SD" | "TN" | "TX" | "VI" | "UT" | "VT" | "VA" | "WA" | "WV" | "WI" | "WY";
        PolicyInput: {
            id: string;
            number: string;
            /** @enum {string} */
            type: "auto" | "home" | "other";
            /** @enum {string} */
            status: "active" | "cancelled" | "lapsed";
            state: components["schemas"]["StateCodeInput"];
            idCardEligible: boolean;
            /**
             * @description Negative for a credit
             * @example 120.00
             */
            amountDue: string;
            /**
             * @description US dollars
             * @example 120.00
             */
            minimumDue: string;
            dueDate: string | null;
            paperless: boolean;
            deliveryEmail: string | null;
        };
        VehicleInput: {
            id: string;
            policyId: string;
            vin: string;
            year: number;
            make: string;
            model: string;
            /** @description In the future for one that is yet to join the policy */
            addedOn: string | null;
            /** @description The first day off the policy */
            removedOn: string | null;
        };
        DriverInput: {
            id: string;
            policyId: string;
            name: string;
            /** Format: date */
            dob: string;
            /** @description Masked */
            licenceNumber: string;
            licenceState: components["schemas"]["StateCodeInput"];
            /** @description In the future for one that is yet to join the policy */
            addedOn: string | null;
            /** @description The first day off the policy */
            removedOn: string | null;
        };
        CoverageInput: {
            name: string;
            limit: string;
            deductible: string | null;
            /** @description Null where the coverage is the whole policy's */
            vin: string | null;
        };
        TermInput: {
            /** Format: date */
            effective: string;
            /** Format: date */
            expires: string;
            premium: string | null;
        };
        PolicyDetailInput: {
            id: string;
            number: string;
            /** @enum {string} */
            type: "auto" | "home" | "other";
            /** @enum {string} */
            status: "active" | "cancelled" | "lapsed";
            state: components["schemas"]["StateCodeInput"];
            idCardEligible: boolean;
            /**
             * @description Negative for a credit
             * @example 120.00
             */
            amountDue: string;
            /**
             * @description US dollars
             * @example 120.00
             */
            minimumDue: string;
            dueDate: string | null;
            paperless: boolean;
            deliveryEmail: string | null;
            accountNumber: string | null;
            holderName: string;
            holderPhone: string | null;
            street: string;
            city: string;
            zip: string;
            /** @description Earliest first */
            terms: components["schemas"]["TermInput"][];
            vehicles: components["schemas"]["VehicleInput"][];
            drivers: components["schemas"]["DriverInput"][];
            coverages: components["schemas"]["CoverageInput"][];
        };
        DeviceInput: {
            id: string;
            name: string | null;
            lastActiveAt: unknown;
            biometricEnabled: boolean;
            current: boolean;
        };
        ProfileInput: {
            /**
             * @description Of emails
             * @enum {string}
             */
            language: "en" | "es";
            notificationsEnabled: boolean;
            /** @description Before a bill is due */
            remindersEnabled: boolean;
            id: string;
            email: string;
            name: string;
            /** @description For this session */
            biometricEnabled: boolean;
            /** @description For this device */
            pushToken: string | null;
        };
        SavedMethodInput: {
            id: string;
            /** @enum {string} */
            method: "card" | "bank";
            /** @description The card's network or the bank's name */
            brand: string | null;
            last4: string | null;
            name: string | null;
            /** @description A card's last month, as `YYYY-MM` */
            expiry: string | null;
            /** @enum {string} */
            expiryState: "valid" | "expiring" | "expired";
            /**
             * @description Only a `ready` one pays. A `verifying` one waits for proof of small deposits
             * @enum {string}
             */
            status: "pending" | "verifying" | "ready" | "refused" | "removed";
            isDefault: boolean;
            refusalReason: string | null;
            /** @description While it waits for 3-D Secure on the device */
            clientSecret: string | null;
        };
        PaymentInput: {
            id: string;
            policyId: string;
            /** @description Masked for a guest */
            policyNumber: string;
            /**
             * @description US dollars
             * @example 120.00
             */
            amount: string;
            /**
             * @description What went back while the rest of it stood
             * @example 120.00
             */
            partRefunded: string;
            /** @enum {string} */
            method: "card" | "bank";
            /** @description The card's network or the bank's name */
            brand: string | null;
            last4: string | null;
            /** @enum {string} */
            source: "account" | "express" | "autopay";
            reference: string;
            /** @enum {string} */
            status: "pending" | "authorised" | "refused" | "failed";
            /** @description A refunded payment stays `authorised` */
            outcome: ("cancelled" | "expired" | "returned" | "refunded") | null;
            refusalCode: ("declined" | "insufficient_funds" | "expired_card" | "wrong_details" | "authentication_failed" | "account_unverified" | "account_closed" | "disputed" | "unusable") | null;
            /** @description Why it was refused or returned */
            refusalReason: string | null;
            /** @description The receipt */
            pdfUrl: string | null;
            createdAt: unknown;
            /** @description When it was returned or refunded */
            reversedAt: unknown | null;
            /** @description While it waits for 3-D Secure on the device */
            clientSecret?: string;
            /** @description For a guest who has just paid: opens this payment */
            token?: string;
        };
        BillInput: {
            policyId: string;
            /** @description Masked for a guest */
            policyNumber: string;
            /** @enum {string} */
            type: "auto" | "home" | "other";
            /** @enum {string} */
            status: "active" | "cancelled" | "lapsed";
            /**
             * @description Negative for a credit
             * @example 120.00
             */
            amountDue: string;
            /**
             * @description US dollars
             * @example 120.00
             */
            minimumDue: string;
            dueDate: string | null;
            hasPendingPayment: boolean;
            /** @description Null if the caller may not see it */
            pendingPaymentId: string | null;
        };
        BillingEntryInput: {
            id: string;
            /** @enum {string} */
            kind: "premium" | "change" | "payment" | "return" | "refund";
            /** Format: date */
            date: string;
            /**
             * @description What it adds to the amount due, so negative for a payment
             * @example 120.00
             */
            amount: string;
            /** @description A pending or refused one has changed nothing */
            payment: components["schemas"]["PaymentInput"] | null;
        };
        AutopayInput: {
            /** @enum {string} */
            plan: "minimum" | "full";
            savedMethod: {
                id: string;
                name: string | null;
                /** @enum {string} */
                method: "card" | "bank";
                /** @description The card's network or the bank's name */
                brand: string | null;
                last4: string | null;
            };
            authorisation: {
                text: string;
                version: string;
                createdAt: unknown;
            };
            /** @description Null when autopay will take nothing for the current due date */
            next: {
                /** Format: date */
                date: string;
                /**
                 * @description US dollars
                 * @example 120.00
                 */
                amount: string;
            } | null;
        };
        ImportResultInput: {
            created: number;
            updated: number;
            /** @description With repeated rows, and those older than what is stored */
            unchanged: number;
        };
        HolderMethodsInput: {
            holderName: string;
            methods: {
                id: string;
                /** @enum {string} */
                method: "card" | "bank";
                /** @description The card's network or the bank's name */
                brand: string | null;
                last4: string | null;
            }[];
        };
        StaffPaymentInput: {
            id: string;
            policyId: string;
            /** @description Masked for a guest */
            policyNumber: string;
            /**
             * @description US dollars
             * @example 120.00
             */
            amount: string;
            /**
             * @description What went back while the rest of it stood
             * @example 120.00
             */
            partRefunded: string;
            /** @enum {string} */
            method: "card" | "bank";
            /** @description The card's network or the bank's name */
            brand: string | null;
            last4: string | null;
            /** @enum {string} */
            source: "account" | "express" | "autopay";
            reference: string;
            /** @enum {string} */
            status: "pending" | "authorised" | "refused" | "failed";
            /** @description A refunded payment stays `authorised` */
            outcome: ("cancelled" | "expired" | "returned" | "refunded") | null;
            refusalCode: ("declined" | "insufficient_funds" | "expired_card" | "wrong_details" | "authentication_failed" | "account_unverified" | "account_closed" | "disputed" | "unusable") | null;
            /** @description Why it was refused or returned */
            refusalReason: string | null;
            createdAt: unknown;
            /** @description When it was returned or refunded */
            reversedAt: unknown | null;
            holderName: string;
            processorId: string | null;
            /** @description Pending on one of the first two for over two minutes, an unfinished refund, or a processor's record that the ledger cannot follow */
            stuckReason: ("payer" | "processor" | "refunding" | "differs") | null;
        };
        StaffPaymentDetailInput: {
            id: string;
            policyId: string;
            /** @description Masked for a guest */
            policyNumber: string;
            /**
             * @description US dollars
             * @example 120.00
             */
            amount: string;
            /**
             * @description What went back while the rest of it stood
             * @example 120.00
             */
            partRefunded: string;
            /** @enum {string} */
            method: "card" | "bank";
            /** @description The card's network or the bank's name */
            brand: string | null;
            last4: string | null;
            /** @enum {string} */
            source: "account" | "express" | "autopay";
            reference: string;
            /** @enum {string} */
            status: "pending" | "authorised" | "refused" | "failed";
            /** @description A refunded payment stays `authorised` */
            outcome: ("cancelled" | "expired" | "returned" | "refunded") | null;
            refusalCode: ("declined" | "insufficient_funds" | "expired_card" | "wrong_details" | "authentication_failed" | "account_unverified" | "account_closed" | "disputed" | "unusable") | null;
            /** @description Why it was refused or returned */
            refusalReason: string | null;
            createdAt: unknown;
            /** @description When it was returned or refunded */
            reversedAt: unknown | null;
            holderName: string;
            processorId: string | null;
            /** @description Pending on one of the first two for over two minutes, an unfinished refund, or a processor's record that the ledger cannot follow */
            stuckReason: ("payer" | "processor" | "refunding" | "differs") | null;
            authorisation: {
                text: string;
                version: string;
                address: string;
                createdAt: unknown;
            } | null;
        };
        QuoteInput: {
            id: string;
            /**
             * @description US dollars
             * @example 120.00
             */
            premiumDelta: string;
            /**
             * @description What acceptance adds to the amount due. Negative for a credit
             * @example 120.00
             */
            dueNow: string;
            /** Format: date */
            periodStart: string;
            /** Format: date */
            periodEnd: string;
            /**
             * Format: date
             * @description The last day on which it can be accepted
             */
            goodThrough: string;
            note: string | null;
            quotedAt: unknown;
        };
        ChangeRequestInput: {
            id: string;
            policyId: string;
            policyNumber: string;
            holderName: string;
            /**
             * Format: date
             * @description While the request is open, never before today
             */
            effectiveDate: string;
            /** @enum {string} */
            status: "submitted" | "quoted" | "accepted" | "rejected";
            /** @description How a rejected request ended */
            outcome: ("denied" | "declined" | "withdrawn" | "expired") | null;
            /** @description The policy has changed since the quote, and a new one is needed */
            isStale: boolean;
            /** @description Why the insurer rejected it */
            reason: string | null;
            premiumDelta: string | null;
            quote: components["schemas"]["QuoteInput"] | null;
            /** @description The document that acceptance added */
            confirmationId: string | null;
            createdAt: unknown;
            endedAt: unknown | null;
            /** @constant */
            kind: "addVehicle";
            payload: {
                vin: string;
                year: number;
                make: string;
                model: string;
            };
        } | {
            id: string;
            policyId: string;
            policyNumber: string;
            holderName: string;
            /**
             * Format: date
             * @description While the request is open, never before today
             */
            effectiveDate: string;
            /** @enum {string} */
            status: "submitted" | "quoted" | "accepted" | "rejected";
            /** @description How a rejected request ended */
            outcome: ("denied" | "declined" | "withdrawn" | "expired") | null;
            /** @description The policy has changed since the quote, and a new one is needed */
            isStale: boolean;
            /** @description Why the insurer rejected it */
            reason: string | null;
            premiumDelta: string | null;
            quote: components["schemas"]["QuoteInput"] | null;
            /** @description The document that acceptance added */
            confirmationId: string | null;
            createdAt: unknown;
            endedAt: unknown | null;
            /** @constant */
            kind: "replaceVehicle";
            payload: {
                vin: string;
                year: number;
                make: string;
                model: string;
                replaces: {
                    vin: string;
                    year: number;
                    make: string;
                    model: string;
                    id: string;
                };
            };
        } | {
            id: string;
            policyId: string;
            policyNumber: string;
            holderName: string;
            /**
             * Format: date
             * @description While the request is open, never before today
             */
            effectiveDate: string;
            /** @enum {string} */
            status: "submitted" | "quoted" | "accepted" | "rejected";
            /** @description How a rejected request ended */
            outcome: ("denied" | "declined" | "withdrawn" | "expired") | null;
            /** @description The policy has changed since the quote, and a new one is needed */
            isStale: boolean;
            /** @description Why the insurer rejected it */
            reason: string | null;
            premiumDelta: string | null;
            quote: components["schemas"]["QuoteInput"] | null;
            /** @description The document that acceptance added */
            confirmationId: string | null;
            createdAt: unknown;
            endedAt: unknown | null;
            /** @constant */
            kind: "removeVehicle";
            payload: {
                vin: string;
                year: number;
                make: string;
                model: string;
                id: string;
            };
        } | {
            id: string;
            policyId: string;
            policyNumber: string;
            holderName: string;
            /**
             * Format: date
             * @description While the request is open, never before today
             */
            effectiveDate: string;
            /** @enum {string} */
            status: "submitted" | "quoted" | "accepted" | "rejected";
            /** @description How a rejected request ended */
            outcome: ("denied" | "declined" | "withdrawn" | "expired") | null;
            /** @description The policy has changed since the quote, and a new one is needed */
            isStale: boolean;
            /** @description Why the insurer rejected it */
            reason: string | null;
            premiumDelta: string | null;
            quote: components["schemas"]["QuoteInput"] | null;
            /** @description The document that acceptance added */
            confirmationId: string | null;
            createdAt: unknown;
            endedAt: unknown | null;
            /** @constant */
            kind: "addDriver";
            payload: {
                name: string;
                /** Format: date */
                dob: string;
                /** @description Masked */
                licenceNumber: string;
                licenceState: components["schemas"]["StateCodeInput"];
            };
        } | {
            id: string;
            policyId: string;
            policyNumber: string;
            holderName: string;
            /**
             * Format: date
             * @description While the request is open, never before today
             */
            effectiveDate: string;
            /** @enum {string} */
            status: "submitted" | "quoted" | "accepted" | "rejected";
            /** @description How a rejected request ended */
            outcome: ("denied" | "declined" | "withdrawn" | "expired") | null;
            /** @description The policy has changed since the quote, and a new one is needed */
            isStale: boolean;
            /** @description Why the insurer rejected it */
            reason: string | null;
            premiumDelta: string | null;
            quote: components["schemas"]["QuoteInput"] | null;
            /** @description The document that acceptance added */
            confirmationId: string | null;
            createdAt: unknown;
            endedAt: unknown | null;
            /** @constant */
            kind: "removeDriver";
            payload: {
                name: string;
                /** Format: date */
                dob: string;
                /** @description Masked */
                licenceNumber: string;
                licenceState: components["schemas"]["StateCodeInput"];
                id: string;
            };
        } | {
            id: string;
            policyId: string;
            policyNumber: string;
            holderName: string;
            /**
             * Format: date
             * @description While the request is open, never before today
             */
            effectiveDate: string;
            /** @enum {string} */
            status: "submitted" | "quoted" | "accepted" | "rejected";
            /** @description How a rejected request ended */
            outcome: ("denied" | "declined" | "withdrawn" | "expired") | null;
            /** @description The policy has changed since the quote, and a new one is needed */
            isStale: boolean;
            /** @description Why the insurer rejected it */
            reason: string | null;
            premiumDelta: string | null;
            quote: components["schemas"]["QuoteInput"] | null;
            /** @description The document that acceptance added */
            confirmationId: string | null;
            createdAt: unknown;
            endedAt: unknown | null;
            /** @constant */
            kind: "address";
            payload: {
                street: string;
                city: string;
                state: components["schemas"]["StateCodeInput"];
                zip: string;
            };
        };
        DocumentInput: {
            id: string;
            policyId: string;
            /** @enum {string} */
            kind: "policy" | "id_card" | "confirmation" | "letter";
            title: string;
            /** Format: date */
            issuedAt: string;
            pdfUrl: string;
            /** @description Null for an insurer's own file. A customer's `title` and `pdfUrl` follow `Accept-Language` */
            copies: {
                en: {
                    title: string;
                    pdfUrl: string;
                };
                es: {
                    title: string;
                    pdfUrl: string;
                };
            } | null;
        };
        StaffDocumentInput: {
            id: string;
            policyId: string;
            /** @enum {string} */
            kind: "policy" | "id_card" | "confirmation" | "letter";
            title: string;
            /** Format: date */
            issuedAt: string;
            pdfUrl: string;
            /** @description Null for an insurer's own file. A customer's `title` and `pdfUrl` follow `Accept-Language` */
            copies: {
                en: {
                    title: string;
                    pdfUrl: string;
                };
                es: {
                    title: string;
                    pdfUrl: string;
                };
            } | null;
            policyNumber: string;
            holderName: string;
            mailingAddress: string;
            /**
             * @description The language to write to the customer in
             * @enum {string}
             */
            language: "en" | "es";
            /**
             * @description `none` for a letter that the customer made
             * @enum {string}
             */
            delivery: "emailed" | "to_mail" | "mailed" | "none";
            createdAt: unknown;
        };
        ClaimInput: {
            id: string;
            /** @description The reference to quote */
            number: string;
            policyNumber: string;
            reporterName: string;
            reporterPhone: string | null;
            /** @enum {string} */
            reporterRole: "insured" | "other";
            lossAt: unknown;
            /** @enum {string} */
            lossType: "collision" | "animal" | "glass" | "water" | "fire" | "weather" | "theft" | "vandalism" | "liability" | "other";
            locationText: string;
            lat: number | null;
            lng: number | null;
            description: string;
            injuries: boolean;
            vehicleText: string | null;
            scene: {
                otherParties?: {
                    name?: string;
                    phone?: string;
                    plate?: string;
                    vehicle?: string;
                    insurer?: string;
                    policyNumber?: string;
                }[];
                witnesses?: {
                    name?: string;
                    phone?: string;
                }[];
                policeDepartment?: string;
                policeReportNumber?: string;
            };
            /** @enum {string} */
            status: "reported" | "assigned" | "inspecting" | "settled" | "closed";
            /** @description In the handler's words */
            nextStep: string | null;
            expectedOn: string | null;
            outcome: ("paid" | "no_payment" | "denied" | "withdrawn" | "duplicate") | null;
            amountPaid: string | null;
            handlerName: string | null;
            handlerPhone: string | null;
            /** @description The handler's messages that the customer has not read */
            unreadCount: number;
            /** @description The key that it was sent under, by which an outbox knows that it has arrived */
            idempotencyKey: string | null;
            createdAt: unknown;
            updatedAt: unknown;
        };
        ClaimEventInput: {
            id: string;
            claimId: string;
            /** @enum {string} */
            status: "reported" | "assigned" | "inspecting" | "settled" | "closed";
            at: unknown;
            /** @description May be empty */
            note: string;
            nextStep: string | null;
            expectedOn: string | null;
        };
        ClaimMessageInput: {
            id: string;
            claimId: string;
            fromHandler: boolean;
            authorName: string;
            body: string;
            sentAt: unknown;
            /** @description Always false here: only a message on the device is pending */
            pending: boolean;
            /** @description By the customer */
            unread: boolean;
            /** @description The key that it was sent under, by which an outbox knows that it has arrived */
            idempotencyKey: string | null;
        };
        ClaimPhotoInput: {
            id: string;
            claimId: string;
            storageKey: string;
            uploaded: boolean;
            url: string;
            thumbnailUrl: string;
            width: number;
            height: number;
            /** @description The key that it was sent under, by which an outbox knows that it has arrived */
            idempotencyKey: string | null;
            createdAt: unknown;
        };
        ClaimDetailInput: {
            id: string;
            /** @description The reference to quote */
            number: string;
            policyNumber: string;
            reporterName: string;
            reporterPhone: string | null;
            /** @enum {string} */
            reporterRole: "insured" | "other";
            lossAt: unknown;
            /** @enum {string} */
            lossType: "collision" | "animal" | "glass" | "water" | "fire" | "weather" | "theft" | "vandalism" | "liability" | "other";
            locationText: string;
            lat: number | null;
            lng: number | null;
            description: string;
            injuries: boolean;
            vehicleText: string | null;
            scene: {
                otherParties?: {
                    name?: string;
                    phone?: string;
                    plate?: string;
                    vehicle?: string;
                    insurer?: string;
                    policyNumber?: string;
                }[];
                witnesses?: {
                    name?: string;
                    phone?: string;
                }[];
                policeDepartment?: string;
                policeReportNumber?: string;
            };
            /** @enum {string} */
            status: "reported" | "assigned" | "inspecting" | "settled" | "closed";
            /** @description In the handler's words */
            nextStep: string | null;
            expectedOn: string | null;
            outcome: ("paid" | "no_payment" | "denied" | "withdrawn" | "duplicate") | null;
            amountPaid: string | null;
            handlerName: string | null;
            handlerPhone: string | null;
            /** @description The handler's messages that the customer has not read */
            unreadCount: number;
            /** @description The key that it was sent under, by which an outbox knows that it has arrived */
            idempotencyKey: string | null;
            createdAt: unknown;
            updatedAt: unknown;
            /** @description Oldest first, like messages and photos */
            events: components["schemas"]["ClaimEventInput"][];
            messages: components["schemas"]["ClaimMessageInput"][];
            photos: components["schemas"]["ClaimPhotoInput"][];
        };
        StaffMemberInput: {
            id: string;
            name: string;
            email: string;
            /** @description Null for the insurer's claims line */
            phone: string | null;
            /** @enum {string} */
            role: "handler" | "admin";
            /** @enum {string} */
            status: "invited" | "active" | "disabled";
        };
        FiledClaimInput: {
            id: string;
            /** @description The reference to quote */
            number: string;
            policyNumber: string;
            reporterName: string;
            reporterPhone: string | null;
            /** @enum {string} */
            reporterRole: "insured" | "other";
            lossAt: unknown;
            /** @enum {string} */
            lossType: "collision" | "animal" | "glass" | "water" | "fire" | "weather" | "theft" | "vandalism" | "liability" | "other";
            locationText: string;
            lat: number | null;
            lng: number | null;
            description: string;
            injuries: boolean;
            vehicleText: string | null;
            scene: {
                otherParties?: {
                    name?: string;
                    phone?: string;
                    plate?: string;
                    vehicle?: string;
                    insurer?: string;
                    policyNumber?: string;
                }[];
                witnesses?: {
                    name?: string;
                    phone?: string;
                }[];
                policeDepartment?: string;
                policeReportNumber?: string;
            };
            /** @enum {string} */
            status: "reported" | "assigned" | "inspecting" | "settled" | "closed";
            /** @description In the handler's words */
            nextStep: string | null;
            expectedOn: string | null;
            outcome: ("paid" | "no_payment" | "denied" | "withdrawn" | "duplicate") | null;
            amountPaid: string | null;
            handlerName: string | null;
            handlerPhone: string | null;
            /** @description The handler's messages that the customer has not read */
            unreadCount: number;
            /** @description The key that it was sent under, by which an outbox knows that it has arrived */
            idempotencyKey: string | null;
            createdAt: unknown;
            updatedAt: unknown;
            /** @description Oldest first, like messages and photos */
            events: components["schemas"]["ClaimEventInput"][];
            messages: components["schemas"]["ClaimMessageInput"][];
            photos: components["schemas"]["ClaimPhotoInput"][];
            /** @description A guest's Bearer token, until it joins an account */
            token?: string;
        };
        QueuedClaimInput: {
            id: string;
            /** @description The reference to quote */
            number: string;
            policyNumber: string;
            reporterName: string;
            reporterPhone: string | null;
            /** @enum {string} */
            reporterRole: "insured" | "other";
            lossAt: unknown;
            /** @enum {string} */
            lossType: "collision" | "animal" | "glass" | "water" | "fire" | "weather" | "theft" | "vandalism" | "liability" | "other";
            locationText: string;
            lat: number | null;
            lng: number | null;
            injuries: boolean;
            vehicleText: string | null;
            /** @enum {string} */
            status: "reported" | "assigned" | "inspecting" | "settled" | "closed";
            /** @description In the handler's words */
            nextStep: string | null;
            expectedOn: string | null;
            outcome: ("paid" | "no_payment" | "denied" | "withdrawn" | "duplicate") | null;
            amountPaid: string | null;
            handlerName: string | null;
            handlerPhone: string | null;
            /** @description The handler's messages that the customer has not read */
            unreadCount: number;
            /** @description The key that it was sent under, by which an outbox knows that it has arrived */
            idempotencyKey: string | null;
            createdAt: unknown;
            updatedAt: unknown;
            /** @description Whether it is linked to a policy */
            matched: boolean;
            /** @description Whether it shows in the holder's account */
            inAccount: boolean;
            awaitingReply: boolean;
            handlerId: string | null;
        };
        StaffClaimInput: {
            id: string;
            /** @description The reference to quote */
            number: string;
            policyNumber: string;
            reporterName: string;
            reporterPhone: string | null;
            /** @enum {string} */
            reporterRole: "insured" | "other";
            lossAt: unknown;
            /** @enum {string} */
            lossType: "collision" | "animal" | "glass" | "water" | "fire" | "weather" | "theft" | "vandalism" | "liability" | "other";
            locationText: string;
            lat: number | null;
            lng: number | null;
            description: string;
            injuries: boolean;
            vehicleText: string | null;
            scene: {
                otherParties?: {
                    name?: string;
                    phone?: string;
                    plate?: string;
                    vehicle?: string;
                    insurer?: string;
                    policyNumber?: string;
                }[];
                witnesses?: {
                    name?: string;
                    phone?: string;
                }[];
                policeDepartment?: string;
                policeReportNumber?: string;
            };
            /** @enum {string} */
            status: "reported" | "assigned" | "inspecting" | "settled" | "closed";
            /** @description In the handler's words */
            nextStep: string | null;
            expectedOn: string | null;
            outcome: ("paid" | "no_payment" | "denied" | "withdrawn" | "duplicate") | null;
            amountPaid: string | null;
            handlerName: string | null;
            handlerPhone: string | null;
            /** @description The handler's messages that the customer has not read */
            unreadCount: number;
            /** @description The key that it was sent under, by which an outbox knows that it has arrived */
            idempotencyKey: string | null;
            createdAt: unknown;
            updatedAt: unknown;
            /** @description Oldest first, like messages and photos */
            events: components["schemas"]["ClaimEventInput"][];
            messages: components["schemas"]["ClaimMessageInput"][];
            photos: components["schemas"]["ClaimPhotoInput"][];
            /** @description Whether it is linked to a policy */
            matched: boolean;
            /** @description Whether it shows in the holder's account */
            inAccount: boolean;
            awaitingReply: boolean;
            handlerId: string | null;
            /**
             * @description The language to write to the customer in
             * @enum {string}
             */
            language: "en" | "es";
            vehicleId: string | null;
            policy: {
                id: string;
                number: string;
                /** @enum {string} */
                type: "auto" | "home" | "other";
                /** @enum {string} */
                status: "active" | "cancelled" | "lapsed";
                state: components["schemas"]["StateCodeInput"];
                idCardEligible: boolean;
                /**
                 * @description Negative for a credit
                 * @example 120.00
                 */
                amountDue: string;
                /**
                 * @description US dollars
                 * @example 120.00
                 */
                minimumDue: string;
                dueDate: string | null;
                paperless: boolean;
                deliveryEmail: string | null;
                accountNumber: string | null;
                holderName: string;
                holderPhone: string | null;
                street: string;
                city: string;
                zip: string;
                /** @description Earliest first */
                terms: components["schemas"]["TermInput"][];
                vehicles: components["schemas"]["VehicleInput"][];
                drivers: components["schemas"]["DriverInput"][];
                coverages: components["schemas"]["CoverageInput"][];
                holderEmail: string | null;
            } | null;
            notes: {
                id: string;
                authorName: string;
                body: string;
                createdAt: unknown;
            }[];
            /** @description The latest other claims on the policy */
            related: components["schemas"]["QueuedClaimInput"][];
        };
        InsurerInput: {
            name: string;
            legalName: string;
            naic: string;
            address: string;
            supportEmail: string;
            phones: {
                service: string;
                claims: string;
                roadside: string;
            };
            timeZone: string;
            colors: {
                brand: string;
                brandDark: string;
            };
            /** @description The weekdays within which a handler contacts a reporter. Unset, no date is promised. */
            claimContactDays?: number;
            fraudWarning: {
                default: {
                    en: string;
                    es: string;
                };
                states: {
                    [key: string]: {
                        en: string;
                        es: string;
                    };
                };
            };
            idCardNotice: {
                default: {
                    en: string;
                    es: string;
                };
                states: {
                    [key: string]: {
                        en: string;
                        es: string;
                    };
                };
            };
            paperlessConsent: {
                version: string;
                text: {
                    en: string;
                    es: string;
                };
            };
        };
        DeploymentInput: {
            insurer: components["schemas"]["InsurerInput"];
            demo: boolean;
            /** @description An older app asks to be updated */
            minimumAppVersion: string;
            /** @description Null with the test gateway */
            stripePublishableKey: string | null;
            /** @description Null with the built-in style */
            mapStyleUrl: string | null;
        };
        ExpressPayLookupInput: {
            maskedName: string;
            /** @description Pays these bills, for an hour */
            token: string;
            bills: components["schemas"]["BillInput"][];
        };
        FeedbackInput: {
            id: string;
            rating: number;
            topic: string;
            comment: string;
            createdAt: unknown;
        };
        StaffFeedbackInput: {
            id: string;
            rating: number;
            topic: string;
            comment: string;
            createdAt: unknown;
            customerId: string | null;
            customerName: string | null;
        };
        RatingsWeekInput: {
            /**
             * Format: date
             * @description Its Monday
             */
            weekOf: string;
            /** @description How many ratings of 1, 2, 3, 4 and 5 */
            counts: number[];
        };
        /** @description The middle of a ZIP code or a town, never a street address */
        LocalityInput: {
            lat: number;
            lng: number;
            /**
             * @example Hartford, CT 06103
             * @example Hartford, CT
             */
            label: string;
            city: string;
            /** @enum {string} */
            state: "AL" | "AK" | "AS" | "AZ" | "AR" | "CA" | "CO" | "CT" | "DE" | "DC" | "FL" | "GA" | "GU" | "HI" | "ID" | "IL" | "IN" | "IA" | "KS" | "KY" | "LA" | "ME" | "MD" | "MA" | "MI" | "MN" | "MS" | "MO" | "MT" | "NE" | "NV" | "NH" | "NJ" | "NM" | "NY" | "NC" | "ND" | "MP" | "OH" | "OK" | "OR" | "PA" | "PR" | "RI" | "SC" | "SD" | "TN" | "TX" | "VI" | "UT" | "VT" | "VA" | "WA" | "WV" | "WI" | "WY";
            /** @description Null for a whole town */
            zip: string | null;
        };
        IdCardInput: {
            id: string;
            policyId: string;
            vehicleId: string;
            /** Format: date */
            effective: string;
            /**
             * Format: date
             * @description The last day on which the card is good
             */
            expires: string;
            pdfUrl: string;
            /** @description Changes whenever the card or its PDF does */
            version: string;
            /**
             * @description `state`: the insurer supplied the state’s own form, so show the PDF
             * @enum {string}
             */
            form: "standard" | "state";
            stateName: string;
            policyNumber: string;
            insurer: {
                legalName: string;
                naic: string;
                claimsPhone: string;
            };
            insured: {
                name: string;
                address: string;
            };
            vehicle: {
                /** @description Year, make and model */
                name: string;
                vin: string;
            };
            notice: {
                en: string;
                es: string;
            };
        };
        PaperlessConsentInput: {
            id: string;
            /** @description False for a withdrawal */
            agreed: boolean;
            version: string | null;
            /** @enum {string} */
            language: "en" | "es";
            userId: string;
            userName: string;
            deliveryEmail: string | null;
            createdAt: unknown;
        };
        PlaceInput: {
            id: string;
            /** @enum {string} */
            kind: "repair" | "rental" | "agent";
            name: string;
            phone: string;
            lat: number;
            lng: number;
            addressText: string;
            /** @description In a straight line */
            distanceMi: number;
        };
        ServiceRequestInput: {
            id: string;
            /** @example R-100001 */
            reference: string;
            /** @enum {string} */
            kind: "roadside" | "glass";
            /** @enum {string} */
            subtype: "tow" | "jump-start" | "flat-tyre" | "lockout" | "fuel" | "chip" | "crack";
            /** @enum {string} */
            status: "sent" | "dispatched" | "done";
            /** @description Set once it is `done` */
            outcome: ("completed" | "cancelled") | null;
            /** @description Given by staff who cancel */
            cancelReason: string | null;
            /** @description As typed */
            policyNumber: string | null;
            reporterName: string;
            reporterPhone: string;
            vehicle: string | null;
            everyoneSafe: boolean | null;
            /** @description The device's own position. Null for a typed address */
            lat: number | null;
            lng: number | null;
            accuracyM: number | null;
            /** @description As typed */
            locationText: string | null;
            landmark: string | null;
            /** @description The ZIP code or town around it, where that is known */
            area: string | null;
            provider: string | null;
            providerPhone: string | null;
            arrivalAt: unknown | null;
            createdAt: unknown;
            dispatchedAt: unknown | null;
            doneAt: unknown | null;
        };
        StaffServiceRequestInput: {
            id: string;
            /** @example R-100001 */
            reference: string;
            /** @enum {string} */
            kind: "roadside" | "glass";
            /** @enum {string} */
            subtype: "tow" | "jump-start" | "flat-tyre" | "lockout" | "fuel" | "chip" | "crack";
            /** @enum {string} */
            status: "sent" | "dispatched" | "done";
            /** @description Set once it is `done` */
            outcome: ("completed" | "cancelled") | null;
            /** @description Given by staff who cancel */
            cancelReason: string | null;
            /** @description As typed */
            policyNumber: string | null;
            reporterName: string;
            reporterPhone: string;
            vehicle: string | null;
            everyoneSafe: boolean | null;
            /** @description The device's own position. Null for a typed address */
            lat: number | null;
            lng: number | null;
            accuracyM: number | null;
            /** @description As typed */
            locationText: string | null;
            landmark: string | null;
            /** @description The ZIP code or town around it, where that is known */
            area: string | null;
            provider: string | null;
            providerPhone: string | null;
            arrivalAt: unknown | null;
            createdAt: unknown;
            dispatchedAt: unknown | null;
            doneAt: unknown | null;
            /** @description Whether a customer asked, and not a guest */
            signedIn: boolean;
            /**
             * @description The language to write to the customer in
             * @enum {string}
             */
            language: "en" | "es";
            /** @description The policy that the number matched */
            policy: {
                number: string;
                holderName: string;
                /** @enum {string} */
                status: "active" | "cancelled" | "lapsed";
            } | null;
        };
        DecodedVinInput: {
            vin: string;
            /** @description Often false for a car built for another market */
            checkDigitHolds: boolean;
            year: number | null;
            make: string | null;
            model: string | null;
        };
        OpenedInvitationInput: {
            name: string;
            email: string;
            secret: string;
            otpauthUri: string;
        };
        /** @description An RFC 9457 problem document */
        Problem: {
            type: string;
            title: string;
            status: number;
            /** @description Stable, unlike the wording */
            code: string;
            /** @description In Spanish where `Accept-Language` asks for it */
            detail: string;
            /** @description What the wording mentions */
            values?: {
                [key: string]: string | number;
            };
            errors?: {
                code: string;
                message: string;
                /** @description The path of the field at fault, such as `payload.vin` */
                field?: string;
                /** @description For an import: the line of the file, from 1 */
                line?: number;
                /** @description For an import: the name of the column */
                column?: string;
            }[];
        };
        AuditEntry: {
            id: string;
            /** @description Null for the insurer's systems */
            actorId: string | null;
            actorName: string;
            action: string;
            subjectId: string;
            detail: {
                [key: string]: string | number | boolean | null;
            };
            /** Format: date-time */
            createdAt: string;
        };
        User: {
            id: string;
            email: string;
            name: string;
            /** @enum {string} */
            role: "customer" | "handler" | "admin";
            /** @enum {string} */
            language: "en" | "es";
            /** @description For this session */
            biometricEnabled: boolean;
        };
        Session: {
            accessToken: string;
            refreshToken: string;
            sessionId: string;
            user: components["schemas"]["User"];
        };
        SentNotice: {
            id: string;
            /** @enum {string} */
            channel: "mail" | "push";
            recipient: string;
            title: string;
            body: string;
            attachmentNames: string[];
            data: {
                [key: string]: string;
            } | null;
            /** Format: date-time */
            createdAt: string;
        };
        FeedPage: {
            items: {
                /** @description The same whenever the event is read */
                id: string;
                type: string;
                /** Format: date-time */
                at: string;
                data: {
                    [key: string]: unknown;
                };
            }[];
            /** @description Store it with the effects of this page, and send it next time */
            nextCursor: string;
            /** @description The `as_of` of an import that includes all up to here. Null while more pages wait. */
            asOf: string | null;
        };
        /** @enum {string} */
        StateCode: "AL" | "AK" | "AS" | "AZ" | "AR" | "CA" | "CO" | "CT" | "DE" | "DC" | "FL" | "GA" | "GU" | "HI" | "ID" | "IL" | "IN" | "IA" | "KS" | "KY" | "LA" | "ME" | "MD" | "MA" | "MI" | "MN" | "MS" | "MO" | "MT" | "NE" | "NV" | "NH" | "NJ" | "NM" | "NY" | "NC" | "ND" | "MP" | "OH" | "OK" | "OR" | "PA" | "PR" | "RI" | "SC" | "SD" | "TN" | "TX" | "VI" | "UT" | "VT" | "VA" | "WA" | "WV" | "WI" | "WY";
        Policy: {
            id: string;
            number: string;
            /** @enum {string} */
            type: "auto" | "home" | "other";
            /** @enum {string} */
            status: "active" | "cancelled" | "lapsed";
            state: components["schemas"]["StateCode"];
            idCardEligible: boolean;
            /**
             * @description Negative for a credit
             * @example 120.00
             */
            amountDue: string;
            /**
             * @description US dollars
             * @example 120.00
             */
            minimumDue: string;
            dueDate: string | null;
            paperless: boolean;
            deliveryEmail: string | null;
        };
        Vehicle: {
            id: string;
            policyId: string;
            vin: string;
            year: number;
            make: string;
            model: string;
            /** @description In the future for one that is yet to join the policy */
            addedOn: string | null;
            /** @description The first day off the policy */
            removedOn: string | null;
        };
        Driver: {
            id: string;
            policyId: string;
            name: string;
            /** Format: date */
            dob: string;
            /** @description Masked */
            licenceNumber: string;
            licenceState: components["schemas"]["StateCode"];
            /** @description In the future for one that is yet to join the policy */
            addedOn: string | null;
            /** @description The first day off the policy */
            removedOn: string | null;
        };
        Coverage: {
            name: string;
            limit: string;
            deductible: string | null;
            /** @description Null where the coverage is the whole policy's */
            vin: string | null;
        };
        Term: {
            /** Format: date */
            effective: string;
            /** Format: date */
            expires: string;
            premium: string | null;
        };
        PolicyDetail: {
            id: string;
            number: string;
            /** @enum {string} */
            type: "auto" | "home" | "other";
            /** @enum {string} */
            status: "active" | "cancelled" | "lapsed";
            state: components["schemas"]["StateCode"];
            idCardEligible: boolean;
            /**
             * @description Negative for a credit
             * @example 120.00
             */
            amountDue: string;
            /**
             * @description US dollars
             * @example 120.00
             */
            minimumDue: string;
            dueDate: string | null;
            paperless: boolean;
            deliveryEmail: string | null;
            accountNumber: string | null;
            holderName: string;
            holderPhone: string | null;
            street: string;
            city: string;
            zip: string;
            /** @description Earliest first */
            terms: components["schemas"]["Term"][];
            vehicles: components["schemas"]["Vehicle"][];
            drivers: components["schemas"]["Driver"][];
            coverages: components["schemas"]["Coverage"][];
        };
        Device: {
            id: string;
            name: string | null;
            /** Format: date-time */
            lastActiveAt: string;
            biometricEnabled: boolean;
            current: boolean;
        };
        Profile: {
            /**
             * @description Of emails
             * @enum {string}
             */
            language: "en" | "es";
            notificationsEnabled: boolean;
            /** @description Before a bill is due */
            remindersEnabled: boolean;
            id: string;
            email: string;
            name: string;
            /** @description For this session */
            biometricEnabled: boolean;
            /** @description For this device */
            pushToken: string | null;
        };
        SavedMethod: {
            id: string;
            /** @enum {string} */
            method: "card" | "bank";
            /** @description The card's network or the bank's name */
            brand: string | null;
            last4: string | null;
            name: string | null;
            /** @description A card's last month, as `YYYY-MM` */
            expiry: string | null;
            /** @enum {string} */
            expiryState: "valid" | "expiring" | "expired";
            /**
             * @description Only a `ready` one pays. A `verifying` one waits for proof of small deposits
             * @enum {string}
             */
            status: "pending" | "verifying" | "ready" | "refused" | "removed";
            isDefault: boolean;
            refusalReason: string | null;
            /** @description While it waits for 3-D Secure on the device */
            clientSecret: string | null;
        };
        Payment: {
            id: string;
            policyId: string;
            /** @description Masked for a guest */
            policyNumber: string;
            /**
             * @description US dollars
             * @example 120.00
             */
            amount: string;
            /**
             * @description What went back while the rest of it stood
             * @example 120.00
             */
            partRefunded: string;
            /** @enum {string} */
            method: "card" | "bank";
            /** @description The card's network or the bank's name */
            brand: string | null;
            last4: string | null;
            /** @enum {string} */
            source: "account" | "express" | "autopay";
            reference: string;
            /** @enum {string} */
            status: "pending" | "authorised" | "refused" | "failed";
            /** @description A refunded payment stays `authorised` */
            outcome: ("cancelled" | "expired" | "returned" | "refunded") | null;
            refusalCode: ("declined" | "insufficient_funds" | "expired_card" | "wrong_details" | "authentication_failed" | "account_unverified" | "account_closed" | "disputed" | "unusable") | null;
            /** @description Why it was refused or returned */
            refusalReason: string | null;
            /** @description The receipt */
            pdfUrl: string | null;
            /** Format: date-time */
            createdAt: string;
            /** @description When it was returned or refunded */
            reversedAt: string | null;
            /** @description While it waits for 3-D Secure on the device */
            clientSecret?: string;
            /** @description For a guest who has just paid: opens this payment */
            token?: string;
        };
        Bill: {
            policyId: string;
            /** @description Masked for a guest */
            policyNumber: string;
            /** @enum {string} */
            type: "auto" | "home" | "other";
            /** @enum {string} */
            status: "active" | "cancelled" | "lapsed";
            /**
             * @description Negative for a credit
             * @example 120.00
             */
            amountDue: string;
            /**
             * @description US dollars
             * @example 120.00
             */
            minimumDue: string;
            dueDate: string | null;
            hasPendingPayment: boolean;
            /** @description Null if the caller may not see it */
            pendingPaymentId: string | null;
        };
        BillingEntry: {
            id: string;
            /** @enum {string} */
            kind: "premium" | "change" | "payment" | "return" | "refund";
            /** Format: date */
            date: string;
            /**
             * @description What it adds to the amount due, so negative for a payment
             * @example 120.00
             */
            amount: string;
            /** @description A pending or refused one has changed nothing */
            payment: components["schemas"]["Payment"] | null;
        };
        Autopay: {
            /** @enum {string} */
            plan: "minimum" | "full";
            savedMethod: {
                id: string;
                name: string | null;
                /** @enum {string} */
                method: "card" | "bank";
                /** @description The card's network or the bank's name */
                brand: string | null;
                last4: string | null;
            };
            authorisation: {
                text: string;
                version: string;
                /** Format: date-time */
                createdAt: string;
            };
            /** @description Null when autopay will take nothing for the current due date */
            next: {
                /** Format: date */
                date: string;
                /**
                 * @description US dollars
                 * @example 120.00
                 */
                amount: string;
            } | null;
        };
        ImportResult: {
            created: number;
            updated: number;
            /** @description With repeated rows, and those older than what is stored */
            unchanged: number;
        };
        HolderMethods: {
            holderName: string;
            methods: {
                id: string;
                /** @enum {string} */
                method: "card" | "bank";
                /** @description The card's network or the bank's name */
                brand: string | null;
                last4: string | null;
            }[];
        };
        StaffPayment: {
            id: string;
            policyId: string;
            /** @description Masked for a guest */
            policyNumber: string;
            /**
             * @description US dollars
             * @example 120.00
             */
            amount: string;
            /**
             * @description What went back while the rest of it stood
             * @example 120.00
             */
            partRefunded: string;
            /** @enum {string} */
            method: "card" | "bank";
            /** @description The card's network or the bank's name */
            brand: string | null;
            last4: string | null;
            /** @enum {string} */
            source: "account" | "express" | "autopay";
            reference: string;
            /** @enum {string} */
            status: "pending" | "authorised" | "refused" | "failed";
            /** @description A refunded payment stays `authorised` */
            outcome: ("cancelled" | "expired" | "returned" | "refunded") | null;
            refusalCode: ("declined" | "insufficient_funds" | "expired_card" | "wrong_details" | "authentication_failed" | "account_unverified" | "account_closed" | "disputed" | "unusable") | null;
            /** @description Why it was refused or returned */
            refusalReason: string | null;
            /** Format: date-time */
            createdAt: string;
            /** @description When it was returned or refunded */
            reversedAt: string | null;
            holderName: string;
            processorId: string | null;
            /** @description Pending on one of the first two for over two minutes, an unfinished refund, or a processor's record that the ledger cannot follow */
            stuckReason: ("payer" | "processor" | "refunding" | "differs") | null;
        };
        StaffPaymentDetail: {
            id: string;
            policyId: string;
            /** @description Masked for a guest */
            policyNumber: string;
            /**
             * @description US dollars
             * @example 120.00
             */
            amount: string;
            /**
             * @description What went back while the rest of it stood
             * @example 120.00
             */
            partRefunded: string;
            /** @enum {string} */
            method: "card" | "bank";
            /** @description The card's network or the bank's name */
            brand: string | null;
            last4: string | null;
            /** @enum {string} */
            source: "account" | "express" | "autopay";
            reference: string;
            /** @enum {string} */
            status: "pending" | "authorised" | "refused" | "failed";
            /** @description A refunded payment stays `authorised` */
            outcome: ("cancelled" | "expired" | "returned" | "refunded") | null;
            refusalCode: ("declined" | "insufficient_funds" | "expired_card" | "wrong_details" | "authentication_failed" | "account_unverified" | "account_closed" | "disputed" | "unusable") | null;
            /** @description Why it was refused or returned */
            refusalReason: string | null;
            /** Format: date-time */
            createdAt: string;
            /** @description When it was returned or refunded */
            reversedAt: string | null;
            holderName: string;
            processorId: string | null;
            /** @description Pending on one of the first two for over two minutes, an unfinished refund, or a processor's record that the ledger cannot follow */
            stuckReason: ("payer" | "processor" | "refunding" | "differs") | null;
            authorisation: {
                text: string;
                version: string;
                address: string;
                /** Format: date-time */
                createdAt: string;
            } | null;
        };
        Quote: {
            id: string;
            /**
             * @description US dollars
             * @example 120.00
             */
            premiumDelta: string;
            /**
             * @description What acceptance adds to the amount due. Negative for a credit
             * @example 120.00
             */
            dueNow: string;
            /** Format: date */
            periodStart: string;
            /** Format: date */
            periodEnd: string;
            /**
             * Format: date
             * @description The last day on which it can be accepted
             */
            goodThrough: string;
            note: string | null;
            /** Format: date-time */
            quotedAt: string;
        };
        ChangeRequest: {
            id: string;
            policyId: string;
            policyNumber: string;
            holderName: string;
            /**
             * Format: date
             * @description While the request is open, never before today
             */
            effectiveDate: string;
            /** @enum {string} */
            status: "submitted" | "quoted" | "accepted" | "rejected";
            /** @description How a rejected request ended */
            outcome: ("denied" | "declined" | "withdrawn" | "expired") | null;
            /** @description The policy has changed since the quote, and a new one is needed */
            isStale: boolean;
            /** @description Why the insurer rejected it */
            reason: string | null;
            premiumDelta: string | null;
            quote: components["schemas"]["Quote"] | null;
            /** @description The document that acceptance added */
            confirmationId: string | null;
            /** Format: date-time */
            createdAt: string;
            endedAt: string | null;
            /** @constant */
            kind: "addVehicle";
            payload: {
                vin: string;
                year: number;
                make: string;
                model: string;
            };
        } | {
            id: string;
            policyId: string;
            policyNumber: string;
            holderName: string;
            /**
             * Format: date
             * @description While the request is open, never before today
             */
            effectiveDate: string;
            /** @enum {string} */
            status: "submitted" | "quoted" | "accepted" | "rejected";
            /** @description How a rejected request ended */
            outcome: ("denied" | "declined" | "withdrawn" | "expired") | null;
            /** @description The policy has changed since the quote, and a new one is needed */
            isStale: boolean;
            /** @description Why the insurer rejected it */
            reason: string | null;
            premiumDelta: string | null;
            quote: components["schemas"]["Quote"] | null;
            /** @description The document that acceptance added */
            confirmationId: string | null;
            /** Format: date-time */
            createdAt: string;
            endedAt: string | null;
            /** @constant */
            kind: "replaceVehicle";
            payload: {
                vin: string;
                year: number;
                make: string;
                model: string;
                replaces: {
                    vin: string;
                    year: number;
                    make: string;
                    model: string;
                    id: string;
                };
            };
        } | {
            id: string;
            policyId: string;
            policyNumber: string;
            holderName: string;
            /**
             * Format: date
             * @description While the request is open, never before today
             */
            effectiveDate: string;
            /** @enum {string} */
            status: "submitted" | "quoted" | "accepted" | "rejected";
            /** @description How a rejected request ended */
            outcome: ("denied" | "declined" | "withdrawn" | "expired") | null;
            /** @description The policy has changed since the quote, and a new one is needed */
            isStale: boolean;
            /** @description Why the insurer rejected it */
            reason: string | null;
            premiumDelta: string | null;
            quote: components["schemas"]["Quote"] | null;
            /** @description The document that acceptance added */
            confirmationId: string | null;
            /** Format: date-time */
            createdAt: string;
            endedAt: string | null;
            /** @constant */
            kind: "removeVehicle";
            payload: {
                vin: string;
                year: number;
                make: string;
                model: string;
                id: string;
            };
        } | {
            id: string;
            policyId: string;
            policyNumber: string;
            holderName: string;
            /**
             * Format: date
             * @description While the request is open, never before today
             */
            effectiveDate: string;
            /** @enum {string} */
            status: "submitted" | "quoted" | "accepted" | "rejected";
            /** @description How a rejected request ended */
            outcome: ("denied" | "declined" | "withdrawn" | "expired") | null;
            /** @description The policy has changed since the quote, and a new one is needed */
            isStale: boolean;
            /** @description Why the insurer rejected it */
            reason: string | null;
            premiumDelta: string | null;
            quote: components["schemas"]["Quote"] | null;
            /** @description The document that acceptance added */
            confirmationId: string | null;
            /** Format: date-time */
            createdAt: string;
            endedAt: string | null;
            /** @constant */
            kind: "addDriver";
            payload: {
                name: string;
                /** Format: date */
                dob: string;
                /** @description Masked */
                licenceNumber: string;
                licenceState: components["schemas"]["StateCode"];
            };
        } | {
            id: string;
            policyId: string;
            policyNumber: string;
            holderName: string;
            /**
             * Format: date
             * @description While the request is open, never before today
             */
            effectiveDate: string;
            /** @enum {string} */
            status: "submitted" | "quoted" | "accepted" | "rejected";
            /** @description How a rejected request ended */
            outcome: ("denied" | "declined" | "withdrawn" | "expired") | null;
            /** @description The policy has changed since the quote, and a new one is needed */
            isStale: boolean;
            /** @description Why the insurer rejected it */
            reason: string | null;
            premiumDelta: string | null;
            quote: components["schemas"]["Quote"] | null;
            /** @description The document that acceptance added */
            confirmationId: string | null;
            /** Format: date-time */
            createdAt: string;
            endedAt: string | null;
            /** @constant */
            kind: "removeDriver";
            payload: {
                name: string;
                /** Format: date */
                dob: string;
                /** @description Masked */
                licenceNumber: string;
                licenceState: components["schemas"]["StateCode"];
                id: string;
            };
        } | {
            id: string;
            policyId: string;
            policyNumber: string;
            holderName: string;
            /**
             * Format: date
             * @description While the request is open, never before today
             */
            effectiveDate: string;
            /** @enum {string} */
            status: "submitted" | "quoted" | "accepted" | "rejected";
            /** @description How a rejected request ended */
            outcome: ("denied" | "declined" | "withdrawn" | "expired") | null;
            /** @description The policy has changed since the quote, and a new one is needed */
            isStale: boolean;
            /** @description Why the insurer rejected it */
            reason: string | null;
            premiumDelta: string | null;
            quote: components["schemas"]["Quote"] | null;
            /** @description The document that acceptance added */
            confirmationId: string | null;
            /** Format: date-time */
            createdAt: string;
            endedAt: string | null;
            /** @constant */
            kind: "address";
            payload: {
                street: string;
                city: string;
                state: components["schemas"]["StateCode"];
                zip: string;
            };
        };
        Document: {
            id: string;
            policyId: string;
            /** @enum {string} */
            kind: "policy" | "id_card" | "confirmation" | "letter";
            title: string;
            /** Format: date */
            issuedAt: string;
            pdfUrl: string;
            /** @description Null for an insurer's own file. A customer's `title` and `pdfUrl` follow `Accept-Language` */
            copies: {
                en: {
                    title: string;
                    pdfUrl: string;
                };
                es: {
                    title: string;
                    pdfUrl: string;
                };
            } | null;
        };
        StaffDocument: {
            id: string;
            policyId: string;
            /** @enum {string} */
            kind: "policy" | "id_card" | "confirmation" | "letter";
            title: string;
            /** Format: date */
            issuedAt: string;
            pdfUrl: string;
            /** @description Null for an insurer's own file. A customer's `title` and `pdfUrl` follow `Accept-Language` */
            copies: {
                en: {
                    title: string;
                    pdfUrl: string;
                };
                es: {
                    title: string;
                    pdfUrl: string;
                };
            } | null;
            policyNumber: string;
            holderName: string;
            mailingAddress: string;
            /**
             * @description The language to write to the customer in
             * @enum {string}
             */
            language: "en" | "es";
            /**
             * @description `none` for a letter that the customer made
             * @enum {string}
             */
            delivery: "emailed" | "to_mail" | "mailed" | "none";
            /** Format: date-time */
            createdAt: string;
        };
        Claim: {
            id: string;
            /** @description The reference to quote */
            number: string;
            policyNumber: string;
            reporterName: string;
            reporterPhone: string | null;
            /** @enum {string} */
            reporterRole: "insured" | "other";
            /** Format: date-time */
            lossAt: string;
            /** @enum {string} */
            lossType: "collision" | "animal" | "glass" | "water" | "fire" | "weather" | "theft" | "vandalism" | "liability" | "other";
            locationText: string;
            lat: number | null;
            lng: number | null;
            description: string;
            injuries: boolean;
            vehicleText: string | null;
            scene: {
                otherParties?: {
                    name?: string;
                    phone?: string;
                    plate?: string;
                    vehicle?: string;
                    insurer?: string;
                    policyNumber?: string;
                }[];
                witnesses?: {
                    name?: string;
                    phone?: string;
                }[];
                policeDepartment?: string;
                policeReportNumber?: string;
            };
            /** @enum {string} */
            status: "reported" | "assigned" | "inspecting" | "settled" | "closed";
            /** @description In the handler's words */
            nextStep: string | null;
            expectedOn: string | null;
            outcome: ("paid" | "no_payment" | "denied" | "withdrawn" | "duplicate") | null;
            amountPaid: string | null;
            handlerName: string | null;
            handlerPhone: string | null;
            /** @description The handler's messages that the customer has not read */
            unreadCount: number;
            /** @description The key that it was sent under, by which an outbox knows that it has arrived */
            idempotencyKey: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
        };
        ClaimEvent: {
            id: string;
            claimId: string;
            /** @enum {string} */
            status: "reported" | "assigned" | "inspecting" | "settled" | "closed";
            /** Format: date-time */
            at: string;
            /** @description May be empty */
            note: string;
            nextStep: string | null;
            expectedOn: string | null;
        };
        ClaimMessage: {
            id: string;
            claimId: string;
            fromHandler: boolean;
            authorName: string;
            body: string;
            /** Format: date-time */
            sentAt: string;
            /** @description Always false here: only a message on the device is pending */
            pending: boolean;
            /** @description By the customer */
            unread: boolean;
            /** @description The key that it was sent under, by which an outbox knows that it has arrived */
            idempotencyKey: string | null;
        };
        ClaimPhoto: {
            id: string;
            claimId: string;
            storageKey: string;
            uploaded: boolean;
            url: string;
            thumbnailUrl: string;
            width: number;
            height: number;
            /** @description The key that it was sent under, by which an outbox knows that it has arrived */
            idempotencyKey: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        ClaimDetail: {
            id: string;
            /** @description The reference to quote */
            number: string;
            policyNumber: string;
            reporterName: string;
            reporterPhone: string | null;
            /** @enum {string} */
            reporterRole: "insured" | "other";
            /** Format: date-time */
            lossAt: string;
            /** @enum {string} */
            lossType: "collision" | "animal" | "glass" | "water" | "fire" | "weather" | "theft" | "vandalism" | "liability" | "other";
            locationText: string;
            lat: number | null;
            lng: number | null;
            description: string;
            injuries: boolean;
            vehicleText: string | null;
            scene: {
                otherParties?: {
                    name?: string;
                    phone?: string;
                    plate?: string;
                    vehicle?: string;
                    insurer?: string;
                    policyNumber?: string;
                }[];
                witnesses?: {
                    name?: string;
                    phone?: string;
                }[];
                policeDepartment?: string;
                policeReportNumber?: string;
            };
            /** @enum {string} */
            status: "reported" | "assigned" | "inspecting" | "settled" | "closed";
            /** @description In the handler's words */
            nextStep: string | null;
            expectedOn: string | null;
            outcome: ("paid" | "no_payment" | "denied" | "withdrawn" | "duplicate") | null;
            amountPaid: string | null;
            handlerName: string | null;
            handlerPhone: string | null;
            /** @description The handler's messages that the customer has not read */
            unreadCount: number;
            /** @description The key that it was sent under, by which an outbox knows that it has arrived */
            idempotencyKey: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** @description Oldest first, like messages and photos */
            events: components["schemas"]["ClaimEvent"][];
            messages: components["schemas"]["ClaimMessage"][];
            photos: components["schemas"]["ClaimPhoto"][];
        };
        StaffMember: {
            id: string;
            name: string;
            email: string;
            /** @description Null for the insurer's claims line */
            phone: string | null;
            /** @enum {string} */
            role: "handler" | "admin";
            /** @enum {string} */
            status: "invited" | "active" | "disabled";
        };
        FiledClaim: {
            id: string;
            /** @description The reference to quote */
            number: string;
            policyNumber: string;
            reporterName: string;
            reporterPhone: string | null;
            /** @enum {string} */
            reporterRole: "insured" | "other";
            /** Format: date-time */
            lossAt: string;
            /** @enum {string} */
            lossType: "collision" | "animal" | "glass" | "water" | "fire" | "weather" | "theft" | "vandalism" | "liability" | "other";
            locationText: string;
            lat: number | null;
            lng: number | null;
            description: string;
            injuries: boolean;
            vehicleText: string | null;
            scene: {
                otherParties?: {
                    name?: string;
                    phone?: string;
                    plate?: string;
                    vehicle?: string;
                    insurer?: string;
                    policyNumber?: string;
                }[];
                witnesses?: {
                    name?: string;
                    phone?: string;
                }[];
                policeDepartment?: string;
                policeReportNumber?: string;
            };
            /** @enum {string} */
            status: "reported" | "assigned" | "inspecting" | "settled" | "closed";
            /** @description In the handler's words */
            nextStep: string | null;
            expectedOn: string | null;
            outcome: ("paid" | "no_payment" | "denied" | "withdrawn" | "duplicate") | null;
            amountPaid: string | null;
            handlerName: string | null;
            handlerPhone: string | null;
            /** @description The handler's messages that the customer has not read */
            unreadCount: number;
            /** @description The key that it was sent under, by which an outbox knows that it has arrived */
            idempotencyKey: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** @description Oldest first, like messages and photos */
            events: components["schemas"]["ClaimEvent"][];
            messages: components["schemas"]["ClaimMessage"][];
            photos: components["schemas"]["ClaimPhoto"][];
            /** @description A guest's Bearer token, until it joins an account */
            token?: string;
        };
        QueuedClaim: {
            id: string;
            /** @description The reference to quote */
            number: string;
            policyNumber: string;
            reporterName: string;
            reporterPhone: string | null;
            /** @enum {string} */
            reporterRole: "insured" | "other";
            /** Format: date-time */
            lossAt: string;
            /** @enum {string} */
            lossType: "collision" | "animal" | "glass" | "water" | "fire" | "weather" | "theft" | "vandalism" | "liability" | "other";
            locationText: string;
            lat: number | null;
            lng: number | null;
            injuries: boolean;
            vehicleText: string | null;
            /** @enum {string} */
            status: "reported" | "assigned" | "inspecting" | "settled" | "closed";
            /** @description In the handler's words */
            nextStep: string | null;
            expectedOn: string | null;
            outcome: ("paid" | "no_payment" | "denied" | "withdrawn" | "duplicate") | null;
            amountPaid: string | null;
            handlerName: string | null;
            handlerPhone: string | null;
            /** @description The handler's messages that the customer has not read */
            unreadCount: number;
            /** @description The key that it was sent under, by which an outbox knows that it has arrived */
            idempotencyKey: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** @description Whether it is linked to a policy */
            matched: boolean;
            /** @description Whether it shows in the holder's account */
            inAccount: boolean;
            awaitingReply: boolean;
            handlerId: string | null;
        };
        StaffClaim: {
            id: string;
            /** @description The reference to quote */
            number: string;
            policyNumber: string;
            reporterName: string;
            reporterPhone: string | null;
            /** @enum {string} */
            reporterRole: "insured" | "other";
            /** Format: date-time */
            lossAt: string;
            /** @enum {string} */
            lossType: "collision" | "animal" | "glass" | "water" | "fire" | "weather" | "theft" | "vandalism" | "liability" | "other";
            locationText: string;
            lat: number | null;
            lng: number | null;
            description: string;
            injuries: boolean;
            vehicleText: string | null;
            scene: {
                otherParties?: {
                    name?: string;
                    phone?: string;
                    plate?: string;
                    vehicle?: string;
                    insurer?: string;
                    policyNumber?: string;
                }[];
                witnesses?: {
                    name?: string;
                    phone?: string;
                }[];
                policeDepartment?: string;
                policeReportNumber?: string;
            };
            /** @enum {string} */
            status: "reported" | "assigned" | "inspecting" | "settled" | "closed";
            /** @description In the handler's words */
            nextStep: string | null;
            expectedOn: string | null;
            outcome: ("paid" | "no_payment" | "denied" | "withdrawn" | "duplicate") | null;
            amountPaid: string | null;
            handlerName: string | null;
            handlerPhone: string | null;
            /** @description The handler's messages that the customer has not read */
            unreadCount: number;
            /** @description The key that it was sent under, by which an outbox knows that it has arrived */
            idempotencyKey: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** @description Oldest first, like messages and photos */
            events: components["schemas"]["ClaimEvent"][];
            messages: components["schemas"]["ClaimMessage"][];
            photos: components["schemas"]["ClaimPhoto"][];
            /** @description Whether it is linked to a policy */
            matched: boolean;
            /** @description Whether it shows in the holder's account */
            inAccount: boolean;
            awaitingReply: boolean;
            handlerId: string | null;
            /**
             * @description The language to write to the customer in
             * @enum {string}
             */
            language: "en" | "es";
            vehicleId: string | null;
            policy: {
                id: string;
                number: string;
                /** @enum {string} */
                type: "auto" | "home" | "other";
                /** @enum {string} */
                status: "active" | "cancelled" | "lapsed";
                state: components["schemas"]["StateCode"];
                idCardEligible: boolean;
                /**
                 * @description Negative for a credit
                 * @example 120.00
                 */
                amountDue: string;
                /**
                 * @description US dollars
                 * @example 120.00
                 */
                minimumDue: string;
                dueDate: string | null;
                paperless: boolean;
                deliveryEmail: string | null;
                accountNumber: string | null;
                holderName: string;
                holderPhone: string | null;
                street: string;
                city: string;
                zip: string;
                /** @description Earliest first */
                terms: components["schemas"]["Term"][];
                vehicles: components["schemas"]["Vehicle"][];
                drivers: components["schemas"]["Driver"][];
                coverages: components["schemas"]["Coverage"][];
                holderEmail: string | null;
            } | null;
            notes: {
                id: string;
                authorName: string;
                body: string;
                /** Format: date-time */
                createdAt: string;
            }[];
            /** @description The latest other claims on the policy */
            related: components["schemas"]["QueuedClaim"][];
        };
        Insurer: {
            name: string;
            legalName: string;
            naic: string;
            address: string;
            supportEmail: string;
            phones: {
                service: string;
                claims: string;
                roadside: string;
            };
            timeZone: string;
            colors: {
                brand: string;
                brandDark: string;
            };
            /** @description The weekdays within which a handler contacts a reporter. Unset, no date is promised. */
            claimContactDays?: number;
            fraudWarning: {
                default: {
                    en: string;
                    es: string;
                };
                states: {
                    [key: string]: {
                        en: string;
                        es: string;
                    };
                };
            };
            idCardNotice: {
                default: {
                    en: string;
                    es: string;
                };
                states: {
                    [key: string]: {
                        en: string;
                        es: string;
                    };
                };
            };
            paperlessConsent: {
                version: string;
                text: {
                    en: string;
                    es: string;
                };
            };
        };
        Deployment: {
            insurer: components["schemas"]["Insurer"];
            demo: boolean;
            /** @description An older app asks to be updated */
            minimumAppVersion: string;
            /** @description Null with the test gateway */
            stripePublishableKey: string | null;
            /** @description Null with the built-in style */
            mapStyleUrl: string | null;
        };
        ExpressPayLookup: {
            maskedName: string;
            /** @description Pays these bills, for an hour */
            token: string;
            bills: components["schemas"]["Bill"][];
        };
        Feedback: {
            id: string;
            rating: number;
            topic: string;
            comment: string;
            /** Format: date-time */
            createdAt: string;
        };
        StaffFeedback: {
            id: string;
            rating: number;
            topic: string;
            comment: string;
            /** Format: date-time */
            createdAt: string;
            customerId: string | null;
            customerName: string | null;
        };
        RatingsWeek: {
            /**
             * Format: date
             * @description Its Monday
             */
            weekOf: string;
            /** @description How many ratings of 1, 2, 3, 4 and 5 */
            counts: number[];
        };
        /** @description The middle of a ZIP code or a town, never a street address */
        Locality: {
            lat: number;
            lng: number;
            /**
             * @example Hartford, CT 06103
             * @example Hartford, CT
             */
            label: string;
            city: string;
            /** @enum {string} */
            state: "AL" | "AK" | "AS" | "AZ" | "AR" | "CA" | "CO" | "CT" | "DE" | "DC" | "FL" | "GA" | "GU" | "HI" | "ID" | "IL" | "IN" | "IA" | "KS" | "KY" | "LA" | "ME" | "MD" | "MA" | "MI" | "MN" | "MS" | "MO" | "MT" | "NE" | "NV" | "NH" | "NJ" | "NM" | "NY" | "NC" | "ND" | "MP" | "OH" | "OK" | "OR" | "PA" | "PR" | "RI" | "SC" | "SD" | "TN" | "TX" | "VI" | "UT" | "VT" | "VA" | "WA" | "WV" | "WI" | "WY";
            /** @description Null for a whole town */
            zip: string | null;
        };
        IdCard: {
            id: string;
            policyId: string;
            vehicleId: string;
            /** Format: date */
            effective: string;
            /**
             * Format: date
             * @description The last day on which the card is good
             */
            expires: string;
            pdfUrl: string;
            /** @description Changes whenever the card or its PDF does */
            version: string;
            /**
             * @description `state`: the insurer supplied the state’s own form, so show the PDF
             * @enum {string}
             */
            form: "standard" | "state";
            stateName: string;
            policyNumber: string;
            insurer: {
                legalName: string;
                naic: string;
                claimsPhone: string;
            };
            insured: {
                name: string;
                address: string;
            };
            vehicle: {
                /** @description Year, make and model */
                name: string;
                vin: string;
            };
            notice: {
                en: string;
                es: string;
            };
        };
        PaperlessConsent: {
            id: string;
            /** @description False for a withdrawal */
            agreed: boolean;
            version: string | null;
            /** @enum {string} */
            language: "en" | "es";
            userId: string;
            userName: string;
            deliveryEmail: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        Place: {
            id: string;
            /** @enum {string} */
            kind: "repair" | "rental" | "agent";
            name: string;
            phone: string;
            lat: number;
            lng: number;
            addressText: string;
            /** @description In a straight line */
            distanceMi: number;
        };
        ServiceRequest: {
            id: string;
            /** @example R-100001 */
            reference: string;
            /** @enum {string} */
            kind: "roadside" | "glass";
            /** @enum {string} */
            subtype: "tow" | "jump-start" | "flat-tyre" | "lockout" | "fuel" | "chip" | "crack";
            /** @enum {string} */
            status: "sent" | "dispatched" | "done";
            /** @description Set once it is `done` */
            outcome: ("completed" | "cancelled") | null;
            /** @description Given by staff who cancel */
            cancelReason: string | null;
            /** @description As typed */
            policyNumber: string | null;
            reporterName: string;
            reporterPhone: string;
            vehicle: string | null;
            everyoneSafe: boolean | null;
            /** @description The device's own position. Null for a typed address */
            lat: number | null;
            lng: number | null;
            accuracyM: number | null;
            /** @description As typed */
            locationText: string | null;
            landmark: string | null;
            /** @description The ZIP code or town around it, where that is known */
            area: string | null;
            provider: string | null;
            providerPhone: string | null;
            arrivalAt: string | null;
            /** Format: date-time */
            createdAt: string;
            dispatchedAt: string | null;
            doneAt: string | null;
        };
        StaffServiceRequest: {
            id: string;
            /** @example R-100001 */
            reference: string;
            /** @enum {string} */
            kind: "roadside" | "glass";
            /** @enum {string} */
            subtype: "tow" | "jump-start" | "flat-tyre" | "lockout" | "fuel" | "chip" | "crack";
            /** @enum {string} */
            status: "sent" | "dispatched" | "done";
            /** @description Set once it is `done` */
            outcome: ("completed" | "cancelled") | null;
            /** @description Given by staff who cancel */
            cancelReason: string | null;
            /** @description As typed */
            policyNumber: string | null;
            reporterName: string;
            reporterPhone: string;
            vehicle: string | null;
            everyoneSafe: boolean | null;
            /** @description The device's own position. Null for a typed address */
            lat: number | null;
            lng: number | null;
            accuracyM: number | null;
            /** @description As typed */
            locationText: string | null;
            landmark: string | null;
            /** @description The ZIP code or town around it, where that is known */
            area: string | null;
            provider: string | null;
            providerPhone: string | null;
            arrivalAt: string | null;
            /** Format: date-time */
            createdAt: string;
            dispatchedAt: string | null;
            doneAt: string | null;
            /** @description Whether a customer asked, and not a guest */
            signedIn: boolean;
            /**
             * @description The language to write to the customer in
             * @enum {string}
             */
            language: "en" | "es";
            /** @description The policy that the number matched */
            policy: {
                number: string;
                holderName: string;
                /** @enum {string} */
                status: "active" | "cancelled" | "lapsed";
            } | null;
        };
        DecodedVin: {
            vin: string;
            /** @description Often false for a car built for another market */
            checkDigitHolds: boolean;
            year: number | null;
            make: string | null;
            model: string | null;
        };
        OpenedInvitation: {
            name: string;
            email: string;
            secret: string;
            otpauthUri: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
