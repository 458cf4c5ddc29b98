from fastapi import APIRouter

from app.api.routes import account, account_events, auth, books, health, purchases

api_router = APIRouter()
api_router.include_router(health.router)
api_router.include_router(auth.router)
api_router.include_router(account.router)
api_router.include_router(account_events.router)
api_router.include_router(purchases.router)
api_router.include_router(books.router)
